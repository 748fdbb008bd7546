import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BackHeader,
  Button,
  Card,
  ListRow,
  LoadingState,
  Notice,
  Screen,
} from '../../components/common';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../routes/types';
import {
  getFileProblem,
  type ImportReport,
  MAX_IMPORT_MEGABYTES,
} from '../../services/api/connectorApi';
import { ImportGuide } from './ImportGuide';
import { countRecords, ImportReportCards } from './ImportReportCards';
import { formatProblemCause, formatProblemSource } from './problemText';
import { useFileImport } from './useFileImport';

function countChanges(report: ImportReport): number {
  return countRecords(report, 'created') + countRecords(report, 'updated');
}

function ReportNotice({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  if (!report.isDryRun) {
    return <Notice tone="success" message={t('connector.import.result.message')} />;
  }
  const key = countChanges(report) > 0 ? 'message' : 'noChange';
  return <Notice tone="primary" message={t(`connector.import.preview.${key}`)} />;
}

export function ImportScreen({ navigation }: RootScreenProps<'ConnectorImport'>): ReactNode {
  const { t } = useTranslation();
  const { file, report, error, isSending, pickFile, sendFile } = useFileImport();
  const fileProblem = getFileProblem(error);
  const hasRequestFailed = error !== undefined && !fileProblem;

  function renderFooter(): ReactNode {
    if (hasRequestFailed) {
      return <Button label={t('common.retry')} onPress={sendFile} />;
    }
    if (report && !report.isDryRun) {
      return <Button label={t('connector.import.done')} onPress={navigation.goBack} />;
    }
    if (report && countChanges(report) > 0) {
      const label = t('connector.import.confirm', { count: countChanges(report) });
      return <Button label={label} isLoading={isSending} onPress={sendFile} />;
    }
    const label = t(file ? 'connector.import.pickAnother' : 'connector.import.pick');
    return <Button label={label} icon={faFolderOpen} isDisabled={isSending} onPress={pickFile} />;
  }

  return (
    <Screen header={<BackHeader title={t('connector.import.title')} />} footer={renderFooter()}>
      {file ? (
        <Card isList>
          <ListRow
            icon={faFileLines}
            title={file.name}
            trailing={
              <Button
                label={t('connector.import.change')}
                variant="text"
                isDisabled={isSending}
                onPress={pickFile}
              />
            }
          />
        </Card>
      ) : (
        <Card title={t('connector.import.introTitle')}>
          <AppText>{t('connector.import.intro')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('connector.import.formats', { megabytes: MAX_IMPORT_MEGABYTES })}
          </AppText>
        </Card>
      )}
      {isSending && !report && <LoadingState message={t('connector.import.reading')} />}
      {hasRequestFailed && (
        <Notice
          tone="danger"
          title={t(report ? 'connector.import.interrupted' : 'connector.import.notSent')}
          message={getErrorMessage(error)}
        />
      )}
      {fileProblem && (
        <Notice
          tone="danger"
          title={[t('connector.import.refused'), formatProblemSource(t, fileProblem)]
            .filter(Boolean)
            .join(' · ')}
          message={formatProblemCause(t, fileProblem)}
        />
      )}
      {report && !hasRequestFailed && <ReportNotice report={report} />}
      {report && <ImportReportCards report={report} />}
      {(!file || fileProblem) && <ImportGuide />}
    </Screen>
  );
}
