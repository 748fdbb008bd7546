import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { AuditEntry } from '../../store/queries/auditTrailQueries';

export interface DescriptionContext {
  formatters: Formatters;
  getName(practitionerId: string | null | undefined): string;
}

function formatSlot({ date, time }: AuditEntry['newValues'], formatters: Formatters): string {
  return [date && formatters.formatDate(date), time].filter(Boolean).join(' ');
}

function describeStatus({ oldValues, newValues }: AuditEntry): string | null {
  if (newValues.isLateEntry) {
    return i18n.t('auditTrail.lateEntry');
  }
  if (oldValues.status === 'done' && newValues.status === 'inProgress') {
    return i18n.t('auditTrail.reopened');
  }
  return newValues.status ? i18n.t(`auditTrail.status.${newValues.status}`) : null;
}

/** Returns one sentence for each change that `entry` records. */
export function describeEntry(
  entry: AuditEntry,
  { formatters, getName }: DescriptionContext,
): string[] {
  const { t } = i18n;
  const { op, oldValues, newValues } = entry;
  const newSlot = formatSlot(newValues, formatters);
  const newName = getName(newValues.practitionerId);
  if (op === 'delete') {
    return [t('auditTrail.deleted')];
  }
  if (op === 'create') {
    const creation = t('auditTrail.created', { slot: newSlot, name: newName });
    return newValues.status === 'done' ? [creation, t('auditTrail.status.done')] : [creation];
  }
  const { careItems, durationMin, exportState, practitionerId } = newValues;
  return [
    describeStatus(entry),
    newSlot && t('auditTrail.moved', { oldSlot: formatSlot(oldValues, formatters), newSlot }),
    practitionerId &&
      t('auditTrail.reassigned', { oldName: getName(oldValues.practitionerId), newName }),
    durationMin &&
      t('auditTrail.durationChanged', { duration: formatters.formatDuration(durationMin) }),
    careItems && t('auditTrail.careChanged', { care: careItems.join(', ') }),
    exportState && t(exportState === 'exported' ? 'auditTrail.exported' : 'auditTrail.amended'),
  ].filter((sentence): sentence is string => Boolean(sentence));
}
