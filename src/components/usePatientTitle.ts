import { getPatientName } from '../domain/entities';
import { useGetPatientQuery } from '../store/queries/patientQueries';

/** Adds the patient's name to `title`, so that no image is filed under the wrong patient. */
export function usePatientTitle(title: string, patientId: string): string {
  const { data: patient } = useGetPatientQuery(patientId);
  return patient ? `${title} · ${getPatientName(patient)}` : title;
}
