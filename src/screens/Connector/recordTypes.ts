import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faNotesMedical } from '@fortawesome/free-solid-svg-icons/faNotesMedical';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faUserNurse } from '@fortawesome/free-solid-svg-icons/faUserNurse';

/** What a spreadsheet can hold. */
export const TABLE_TYPES = [
  { name: 'patients', icon: faUserGroup },
  { name: 'carePlanItems', icon: faNotesMedical },
  { name: 'visits', icon: faCalendarDays },
] as const;

/** What an import counts. Only FHIR files describe practitioners. */
export const RECORD_TYPES = [...TABLE_TYPES, { name: 'practitioners', icon: faUserNurse }] as const;
