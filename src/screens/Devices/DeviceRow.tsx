import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutcomeToast } from '../../components/account/useOutcomeToast';
import { Button, ConfirmDialog, ListRow, Tag } from '../../components/common';
import { useFormatters } from '../../i18n/useFormatters';
import { type DeviceSummary, useRevokeDeviceMutation } from '../../store/queries/deviceQueries';

export function DeviceRow({ device }: { device: DeviceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const reportOutcome = useOutcomeToast();
  const [revokeDevice, { isLoading }] = useRevokeDeviceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.name || t('devices.unnamed');
  const lastSync = device.lastSyncedAt
    ? t('devices.lastSync', { time: formatRelativeDateTime(device.lastSyncedAt) })
    : t('devices.neverSynced');
  const isSignedOut = !device.isSignedIn && !device.revokedAt;

  async function confirmRevocation(): Promise<void> {
    await reportOutcome(revokeDevice(device.id), t('devices.revocationDone', { name }));
    setIsConfirming(false);
  }

  function renderState(): ReactNode {
    if (device.isCurrent) {
      return <Tag tone="success" label={t('settings.thisDevice')} />;
    }
    if (device.revokedAt) {
      return <Tag tone="danger" label={t('devices.revoked')} />;
    }
    return (
      <Button
        label={t('devices.revoke')}
        accessibilityLabel={t('devices.revokeNamed', { name })}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
    );
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={isSignedOut ? `${lastSync}\n${t('devices.signedOut')}` : lastSync}
        icon={faMobileScreen}
        trailing={<View>{renderState()}</View>}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('devices.confirmTitle', { name })}
          message={t('devices.confirmMessage')}
          confirmLabel={t('devices.confirm')}
          isDestructive
          isLoading={isLoading}
          onConfirm={confirmRevocation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
