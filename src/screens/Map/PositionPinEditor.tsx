import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, Button, EmptyState, Notice, Screen } from '../../components/common';
import { LocationNotice } from '../../components/map/LocationNotice';
import { useUserLocation } from '../../components/map/useUserLocation';
import { getPatientName } from '../../domain/entities';
import { MAX_FIX_ERROR_METERS, type PinEditorProps } from './pinEditor';

/** Sets the pin at the user's position, on a device that has no map. */
export function PositionPinEditor({ patient, isSaving, onSave }: PinEditorProps): ReactNode {
  const { t } = useTranslation();
  const { fix, status } = useUserLocation();
  const isAccurate = fix !== null && fix.accuracyMeters <= MAX_FIX_ERROR_METERS;
  return (
    <Screen
      header={<BackHeader title={getPatientName(patient)} />}
      footer={
        <Button
          label={t('map.pin.confirm')}
          isDisabled={!isAccurate}
          isLoading={isSaving}
          onPress={() => fix && onSave(fix)}
        />
      }
    >
      <EmptyState
        icon={faLocationCrosshairs}
        title={patient.address || t('map.status.noAddress')}
        message={t('map.pin.noMapHint')}
      />
      <LocationNotice status={status} />
      {status === 'searching' && <Notice message={t('map.pin.searching')} />}
      {fix && (
        <Notice
          tone={isAccurate ? 'success' : 'warning'}
          message={t(isAccurate ? 'map.pin.accuracy' : 'map.pin.inaccurate', {
            meters: Math.round(fix.accuracyMeters),
          })}
        />
      )}
    </Screen>
  );
}
