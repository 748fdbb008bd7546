import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useToast } from '../common';
import { usePlatform } from '../PlatformContext';
import type { UserLocation } from './useUserLocation';

/** Explains why the user's position is missing. It renders nothing otherwise. */
export function LocationNotice({ status }: Pick<UserLocation, 'status'>): ReactNode {
  const { t } = useTranslation();
  const { geolocation } = usePlatform();
  const { showError } = useToast();
  if (status !== 'denied' && status !== 'unavailable') {
    return null;
  }
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => geolocation.openSettings().catch(showError),
  };
  return (
    <Notice
      tone="warning"
      icon={faLocationCrosshairs}
      message={t(status === 'denied' ? 'map.locationDenied' : 'map.locationUnavailable')}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}
