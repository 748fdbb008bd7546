import { faArrowRightArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowRightArrowLeft';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faFileMedical } from '@fortawesome/free-solid-svg-icons/faFileMedical';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faSort } from '@fortawesome/free-solid-svg-icons/faSort';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { IconDefinition } from '../../components/common';
import type { Change, ChangeType } from '../../domain/changes';
import { i18n } from '../../i18n/i18n';
import type { WritableEntity } from '../../services/actions/edits';
import type { QueueItem } from '../../store/queries/syncQueries';

const ACTION_ICONS: Record<Exclude<ChangeType, Change['op']>, IconDefinition> = {
  start: faPlay,
  undoStart: faRotateLeft,
  complete: faCircleCheck,
  reopen: faRotateLeft,
  cancel: faBan,
  reassign: faArrowRightArrowLeft,
  reschedule: faClock,
  reorder: faSort,
  acknowledge: faEye,
};

const ENTITY_ICONS: Record<WritableEntity, IconDefinition> = {
  visit: faCalendarPlus,
  note: faPenToSquare,
  patient: faUser,
  carePlanItem: faListCheck,
  visitSeries: faRepeat,
  document: faFileMedical,
  medicalPhoto: faCamera,
  measurement: faHeartPulse,
  conflict: faEye,
};

interface ChangeDescription {
  icon: IconDefinition;
  title: string;
}

function describeAction({ type, entity: entityName }: QueueItem): ChangeDescription {
  const entity = entityName as WritableEntity;
  if (type !== 'create' && type !== 'update' && type !== 'delete') {
    return { icon: ACTION_ICONS[type], title: i18n.t(`syncStatus.visitChanges.${type}`) };
  }
  return {
    icon: type === 'delete' ? faTrashCan : ENTITY_ICONS[entity],
    title:
      entity === 'conflict'
        ? i18n.t('syncStatus.conflictReviewed')
        : i18n.t(`syncStatus.recordChanges.${entity}.${type}`),
  };
}

/** Returns the icon and title of a queue entry, such as "Visit completed · Jeanne Petit". */
export function describeChange(item: QueueItem): ChangeDescription {
  const { icon, title } = describeAction(item);
  return { icon, title: item.patientName ? `${title} · ${item.patientName}` : title };
}
