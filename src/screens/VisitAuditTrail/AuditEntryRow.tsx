import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../components/common';
import { formatColleagueName } from '../../components/visits/names';
import { useFormatters } from '../../i18n/useFormatters';
import type { AuditEntry } from '../../store/queries/auditTrailQueries';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { describeEntry } from './describeEntry';

/** A change that reached the server later than this was made offline, and shows both times. */
const OFFLINE_THRESHOLD_MIN = 5;

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: practitioners = [] } = useGetPractitionersQuery();
  const findDisplayName = (practitionerId: string | null | undefined): string | null =>
    practitioners.find(({ id }) => id === practitionerId)?.displayName ?? null;
  const sentences = describeEntry(entry, {
    formatters,
    getName: practitionerId => formatColleagueName(findDisplayName(practitionerId)),
  });

  const authorName = findDisplayName(entry.authorId);
  const details = [
    authorName ?? t('auditTrail.automatic'),
    formatters.formatRelativeDateTime(entry.updatedAt),
  ];
  if (differenceInMinutes(entry.receivedAt, entry.updatedAt) >= OFFLINE_THRESHOLD_MIN) {
    const time = formatters.formatRelativeDateTime(entry.receivedAt);
    details.push(t('auditTrail.receivedLater', { time }));
  }

  return (
    <ListRow
      title={sentences.join('\n')}
      subtitle={details.join(' · ')}
      leading={<Avatar name={authorName ?? t('auditTrail.automatic')} />}
    />
  );
}
