import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DividedList, ListRow, Notice } from '../../components/common';
import type { ImportReport } from '../../services/api/connectorApi';
import { CountColumns } from './CountColumns';
import { ProblemsCard } from './ProblemsCard';
import { RECORD_TYPES } from './recordTypes';

const OUTCOMES = ['created', 'updated', 'unchanged'] as const;

export function countRecords(report: ImportReport, outcome: (typeof OUTCOMES)[number]): number {
  return RECORD_TYPES.reduce((sum, { name }) => sum + report[name][outcome], 0);
}

export function ImportReportCards({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const stage = report.isDryRun ? 'preview' : 'result';
  const recordRows = RECORD_TYPES.map(({ name, icon }) => ({
    name,
    icon,
    summary: OUTCOMES.filter(outcome => report[name][outcome] > 0)
      .map(outcome => t(`connector.import.outcomes.${outcome}`, { count: report[name][outcome] }))
      .join(' · '),
  })).filter(row => row.summary);
  const createdCount = countRecords(report, 'created');
  const updatedCount = countRecords(report, 'updated');
  const ignoredNames = [
    ...report.ignoredSheets,
    ...report.ignoredColumns,
    ...Object.entries(report.skippedResourceTypes).map(([type, count]) => `${type} (${count})`),
  ];

  return (
    <>
      <Card>
        <CountColumns
          counts={[
            {
              label: t(`connector.import.${stage}.created`, { count: createdCount }),
              count: createdCount,
              color: 'success',
            },
            {
              label: t(`connector.import.${stage}.updated`, { count: updatedCount }),
              count: updatedCount,
              color: 'primary',
            },
            {
              label: t('connector.import.rejected', { count: report.rejectionCount }),
              count: report.rejectionCount,
              color: 'danger',
            },
          ]}
        />
      </Card>
      {recordRows.length > 0 && (
        <Card isList>
          <DividedList>
            {recordRows.map(({ name, icon, summary }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`connector.import.types.${name}`)}
                subtitle={summary}
              />
            ))}
          </DividedList>
        </Card>
      )}
      <ProblemsCard
        title={t('connector.import.rejections')}
        tone="danger"
        problems={report.rejections}
        totalCount={report.rejectionCount}
      />
      <ProblemsCard
        title={t('connector.import.warnings')}
        tone="warning"
        problems={report.warnings}
        totalCount={report.warningCount}
      />
      {ignoredNames.length > 0 && (
        <Notice title={t('connector.import.ignored')} message={ignoredNames.join(', ')} />
      )}
    </>
  );
}
