import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common';
import { usePlatform } from '../../components/PlatformContext';
import { selectLanguage } from '../../i18n/i18n';
import { type BillingQuery, fetchBillingSpreadsheet } from '../../services/api/connectorApi';
import { useServices, useSyncNow } from '../../store/hooks';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface BillingShare {
  isPreparing: boolean;
  shareSpreadsheet(query: BillingQuery): Promise<void>;
}

export function useBillingShare(): BillingShare {
  const { t, i18n } = useTranslation();
  const { sharing } = usePlatform();
  const { api } = useServices();
  const { showError, showToast } = useToast();
  const syncNow = useSyncNow();
  const [isPreparing, setIsPreparing] = useState(false);

  async function shareSpreadsheet(query: BillingQuery): Promise<void> {
    setIsPreparing(true);
    try {
      // The server builds the spreadsheet, so it must first receive this phone's visits.
      await syncNow();
      const language = selectLanguage(i18n.languages);
      const { actCount, xlsxBase64 } = await fetchBillingSpreadsheet(api, { ...query, language });
      if (actCount === 0) {
        showToast({ message: t('connector.billing.empty') });
        return;
      }
      const name = `${t('connector.billing.fileName')}_${query.startDate}_${query.endDate}.xlsx`;
      await sharing.shareFile({ name, mimeType: XLSX_MIME_TYPE, base64: xlsxBase64 });
    } catch (error) {
      showError(error);
    } finally {
      setIsPreparing(false);
    }
  }

  return { isPreparing, shareSpreadsheet };
}
