import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../routes/types';
import { PatientDetailView } from './PatientDetailView';

export function PatientDetailScreen({ route }: RootScreenProps<'PatientDetail'>): ReactNode {
  return <PatientDetailView patientId={route.params.patientId} />;
}
