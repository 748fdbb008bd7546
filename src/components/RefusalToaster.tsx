import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/errorMessages';
import { useGetRefusalsQuery } from '../store/queries/refusalQueries';
import { useToast } from './common';

/** These come with a conflict record, which Sync Status explains. */
const CONFLICT_CODES: readonly unknown[] = ['double_care', 'edit_conflict', 'record_deleted'];

/** Shows a toast, on whichever screen is open, when the server does not apply a change. */
export function RefusalToaster(): null {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { data: refusals } = useGetRefusalsQuery();
  const previousRefusals = useRef(refusals);

  useEffect(() => {
    // The first result holds older refusals, which the sync pill already counts.
    const knownRefusals = previousRefusals.current ?? refusals;
    previousRefusals.current = refusals;
    const refusal = refusals?.find(({ id }) => !knownRefusals?.some(known => known.id === id));
    if (refusal) {
      showToast({
        message: CONFLICT_CODES.includes(refusal.errorCode)
          ? t('syncStatus.refused.conflictToast')
          : t('syncStatus.refused.toast', { reason: getErrorMessage(refusal.errorCode) }),
      });
    }
  }, [refusals, showToast, t]);

  return null;
}
