import { getPatientName, type Patient } from '../../domain/entities';
import { i18n } from '../../i18n/i18n';

/** A first sync can deliver a visit before its patient. */
export function formatPatientName(patient: Patient | null): string {
  return patient ? getPatientName(patient) : i18n.t('visit.unknownPatient');
}

/** Colleagues know each other by first name. */
export function formatColleagueName(displayName: string | null): string {
  return displayName?.split(' ')[0] ?? i18n.t('visit.unknownColleague');
}
