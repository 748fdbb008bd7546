import { useTranslation } from 'react-i18next';
import { formatDecimal } from '../../components/measurements/measurementFormats';
import type { Fields } from '../../domain/changes';
import { addCivilDays } from '../../domain/civilDates';
import type { CareItem, Patient, VisitStatus } from '../../domain/entities';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { syncStatus } from '../../i18n/en/syncStatus';
import { useFormatters } from '../../i18n/useFormatters';
import { useMembership } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';

export type FieldName = keyof typeof syncStatus.fields;

/** The fields that mean something to the user, in display order. */
const FIELD_NAMES = Object.keys(syncStatus.fields) as FieldName[];
/** Adding an ISO weekday to this Sunday gives a date on that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';

export interface FieldDescription {
  name: FieldName;
  label: string;
  text: string;
  isEmpty: boolean;
}

/** Returns the function that puts the fields of a change or a conflict into the user's words. */
export function useDescribeFields(): (fields: Fields) => FieldDescription[] {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatRelativeDate, formatRelativeDateTime } =
    useFormatters();
  const { phoneRegion } = useMembership().practice;
  const { data: practitioners } = useGetPractitionersQuery();

  function formatValue(name: FieldName, fields: Fields): string {
    const value = fields[name];
    switch (name) {
      case 'isDeleted':
        return t(value ? 'syncStatus.values.deleted' : 'syncStatus.values.notDeleted');
      case 'practitionerId':
        return (
          practitioners?.find(({ id }) => id === value)?.displayName ?? t('visit.unknownColleague')
        );
      case 'status':
        return t(`common.status.${value as VisitStatus}`);
      case 'date':
        return formatRelativeDate(String(value));
      case 'birthDate':
      case 'startDate':
      case 'endDate':
      case 'pauseStartDate':
      case 'pauseEndDate':
        return formatDate(String(value), 'medium');
      case 'archivedAt':
      case 'completedAt':
        return formatRelativeDateTime(String(value));
      case 'durationMin':
        return formatDuration(Number(value));
      case 'phone':
        return formatPhoneNumber(String(value), phoneRegion);
      case 'lat':
        return `${Number(value).toFixed(5)}, ${Number(fields.lng).toFixed(5)}`;
      case 'value':
        return `${[value, fields.secondaryValue ?? []]
          .flat()
          .map(item => formatDecimal(Number(item)))
          .join('/')} ${fields.unit ?? ''}`.trim();
      case 'weekdays':
        return (value as number[])
          .map(weekday => formatDate(addCivilDays(REFERENCE_SUNDAY, weekday), 'weekday'))
          .join(', ');
      case 'contacts':
        return (value as Patient['contacts'])
          .map(contact =>
            `${contact.name} ${formatPhoneNumber(contact.phone ?? '', phoneRegion)}`.trim(),
          )
          .join(', ');
      case 'performedCare':
        return (value as CareItem[])
          .flatMap(item => (item.isPerformed ? item.label : []))
          .join(', ');
      default:
        return [value]
          .flat()
          .filter(item => item !== null)
          .join(', ');
    }
  }

  return fields =>
    FIELD_NAMES.filter(name => name in fields).map(name => {
      const text = (fields[name] ?? '') === '' ? '' : formatValue(name, fields);
      const label = t(`syncStatus.fields.${name}`);
      return { name, label, text: text || t('syncStatus.values.none'), isEmpty: text === '' };
    });
}
