import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useFormatters } from '../../i18n/useFormatters';
import type { SectionProps } from './sectionProps';

/** Says when a done visit took place, or why an earlier one is still open. */
export function ProgressSection({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime, formatRelativeDateTime } = useFormatters();
  const { startedAt, completedAt, exportState } = detail.visit;

  if (detail.displayedStatus === 'missed') {
    return <Notice tone="danger" message={t('visit.progress.missed')} />;
  }
  if (detail.isUnfinished && startedAt) {
    return (
      <Notice
        tone="warning"
        message={t('visit.progress.unfinished', { time: formatRelativeDateTime(startedAt) })}
      />
    );
  }
  if (detail.displayedStatus !== 'done') {
    return null;
  }
  const labels = [
    startedAt && t('visit.progress.started', { time: formatRecentTime(startedAt) }),
    completedAt && t('visit.progress.completed', { time: formatRecentTime(completedAt) }),
    exportState === 'exported' && t('visit.progress.exported'),
  ];
  return <Notice tone="success" message={labels.filter(Boolean).join(' · ')} />;
}
