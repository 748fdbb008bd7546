import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../domain/entities';
import { canRecordMeasurement, MEASUREMENT_TYPES } from '../../domain/measurements';
import { useGetMeasurementsQuery } from '../../store/queries/measurementQueries';
import { useToday } from '../../store/useToday';
import { Button, Card, DividedList } from '../common';
import { MeasurementRow } from './MeasurementRow';
import { MeasurementTypeChips } from './MeasurementTypeChips';

/** The values taken at a visit, and one button for each type that opens the keypad. */
export function VisitMeasurementsCard({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRecord = canRecordMeasurement(visit, useToday());
  const { patientId } = visit;
  const { currentData: measurements = [] } = useGetMeasurementsQuery(patientId);
  const visitMeasurements = measurements.filter(({ visitId }) => visitId === visit.id).reverse();
  if (!canRecord && visitMeasurements.length === 0) {
    return null;
  }

  // The patient's usual types come first. This visit is left out, so that no button moves.
  const usualTypes = new Set(
    measurements.filter(({ visitId }) => visitId !== visit.id).map(({ type }) => type),
  );
  const types = [...MEASUREMENT_TYPES].sort(
    (first, second) => Number(usualTypes.has(second)) - Number(usualTypes.has(first)),
  );

  return (
    <Card
      isList
      title={t('measurements.title')}
      action={
        measurements.length > 0 && (
          <Button
            variant="text"
            label={t('measurements.history')}
            onPress={() => navigation.navigate('MeasurementHistory', { patientId })}
          />
        )
      }
    >
      {canRecord && (
        <MeasurementTypeChips
          types={types}
          onPress={type => navigation.navigate('AddMeasurement', { visitId: visit.id, type })}
        />
      )}
      <DividedList>
        {visitMeasurements.map(measurement => (
          <MeasurementRow key={measurement.id} measurement={measurement} isInVisit />
        ))}
      </DividedList>
    </Card>
  );
}
