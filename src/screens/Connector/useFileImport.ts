import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common';
import { usePlatform } from '../../components/PlatformContext';
import { getErrorCode } from '../../domain/errors';
import {
  importFile,
  type ImportReport,
  MAX_IMPORT_MEGABYTES,
} from '../../services/api/connectorApi';
import type { PickedFile } from '../../services/platform/filePicker';
import { useAppDispatch, useServices, useSyncNow } from '../../store/hooks';
import { connectorQueries } from '../../store/queries/connectorQueries';

interface ImportState {
  file?: PickedFile;
  /** The preview of `file`, then the report of its import. */
  report?: ImportReport;
  error?: unknown;
  isSending?: boolean;
}

interface FileImport extends ImportState {
  pickFile(): Promise<void>;
  /** Previews the picked file, or imports it once it has been previewed. */
  sendFile(): Promise<void>;
}

export function useFileImport(): FileImport {
  const { filePicker } = usePlatform();
  const { api } = useServices();
  const { t } = useTranslation();
  const { showError, showToast } = useToast();
  const dispatch = useAppDispatch();
  const syncNow = useSyncNow();
  const [state, setState] = useState<ImportState>({});

  async function requestReport(file: PickedFile, preview?: ImportReport): Promise<void> {
    setState({ file, report: preview, isSending: true });
    try {
      setState({ file, report: await importFile(api, file.content, { isDryRun: !preview }) });
    } catch (error) {
      setState({ file, report: preview, error });
    }
    if (preview) {
      dispatch(connectorQueries.util.invalidateTags(['connector']));
      await syncNow();
    }
  }

  function showPickerError(error: unknown): void {
    if (getErrorCode(error) === 'file_too_large') {
      showToast({ message: t('connector.import.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES }) });
    } else {
      showError(error);
    }
  }

  return {
    ...state,
    async pickFile() {
      const file = await filePicker
        .pickFile(MAX_IMPORT_MEGABYTES * 1024 * 1024)
        .catch(showPickerError);
      if (file) {
        await requestReport(file);
      }
    },
    sendFile: async () => state.file && requestReport(state.file, state.report),
  };
}
