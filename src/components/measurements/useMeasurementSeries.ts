import { useState } from 'react';
import { MEASUREMENT_TYPES, type MeasurementType } from '../../domain/measurements';
import {
  type AuthoredMeasurement,
  useGetMeasurementsQuery,
} from '../../store/queries/measurementQueries';

interface MeasurementSeries {
  /** The types that have at least one value. */
  types: MeasurementType[];
  /** Undefined while the patient has no measurement. */
  type: MeasurementType | undefined;
  /** The values of `type`, newest first. */
  measurements: AuthoredMeasurement[];
  selectType(type: MeasurementType): void;
  isLoaded: boolean;
  error: unknown;
  retry(): void;
}

export function useMeasurementSeries(
  patientId: string,
  initialType?: MeasurementType,
): MeasurementSeries {
  const { currentData, error, refetch } = useGetMeasurementsQuery(patientId);
  const [selectedType, selectType] = useState(initialType);
  const types = MEASUREMENT_TYPES.filter(type => currentData?.some(item => item.type === type));
  const shownType = types.find(type => type === selectedType) ?? types[0];
  return {
    types,
    type: shownType,
    measurements: currentData?.filter(({ type }) => type === shownType) ?? [],
    selectType,
    isLoaded: currentData !== undefined,
    error,
    retry: refetch,
  };
}
