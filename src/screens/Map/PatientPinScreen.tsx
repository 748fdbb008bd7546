import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  useToast,
} from '../../components/common';
import { usePlatform } from '../../components/PlatformContext';
import type { Position } from '../../domain/patientLocation';
import type { RootScreenProps } from '../../routes/types';
import { setPatientPin } from '../../services/actions/patientLocationActions';
import { useRunAction } from '../../store/hooks';
import { useGetPatientQuery } from '../../store/queries/patientQueries';
import { MapPinEditor } from './MapPinEditor';
import { PositionPinEditor } from './PositionPinEditor';

export function PatientPinScreen({ navigation, route }: RootScreenProps<'PatientPin'>): ReactNode {
  const { patientId } = route.params;
  const { t } = useTranslation();
  const MapView = usePlatform().maps.View;
  const runAction = useRunAction();
  const { showError, showToast } = useToast();
  const { data: patient, error, refetch } = useGetPatientQuery(patientId);
  const [isSaving, setIsSaving] = useState(false);

  async function savePin(position: Position): Promise<void> {
    setIsSaving(true);
    try {
      await runAction(setPatientPin, { patientId, position });
      showToast({ message: t('map.pin.saved') });
      navigation.goBack();
    } catch (saveError) {
      showError(saveError);
      setIsSaving(false);
    }
  }

  if (!patient) {
    return (
      <Screen header={<BackHeader title={t('map.card.setPin')} />}>
        {patient === null && <EmptyState icon={faUserSlash} title={t('map.pin.patientRemoved')} />}
        {patient === undefined &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      </Screen>
    );
  }
  const editorProps = { patient, isSaving, onSave: savePin };
  return MapView ? (
    <MapPinEditor MapView={MapView} {...editorProps} />
  ) : (
    <PositionPinEditor {...editorProps} />
  );
}
