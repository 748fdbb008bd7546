import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, useToast } from '../common';
import { usePlatform } from '../PlatformContext';

export function CameraDeniedState(): ReactNode {
  const { t } = useTranslation();
  const { cameraPermission } = usePlatform();
  const { showError } = useToast();
  return (
    <EmptyState
      icon={faCamera}
      title={t('media.camera.deniedTitle')}
      message={t('media.camera.deniedMessage')}
      action={{
        label: t('common.openSettings'),
        icon: faGear,
        onPress: () => cameraPermission.openSettings().catch(showError),
      }}
    />
  );
}
