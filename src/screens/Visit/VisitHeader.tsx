import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, BackHeader, IconButton, StatusChip } from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { CancelVisitSheet } from './CancelVisitSheet';
import { ChangePractitionerSheet } from './ChangePractitionerSheet';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import type { SectionProps } from './sectionProps';
import { useVisitMenuActions, type VisitSheetName } from './useVisitMenuActions';

export function VisitHeader({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<VisitSheetName | 'menu' | null>(null);
  const menuActions = useVisitMenuActions(detail, setOpenSheet);
  const { visit, displayedStatus } = detail;
  const sheetProps = { detail, onClose: () => setOpenSheet(null) };

  return (
    <>
      <BackHeader
        title={`${capitalize(formatDate(visit.date))} · ${visit.time}`}
        actions={
          <>
            <StatusChip status={displayedStatus} />
            <IconButton
              icon={faEllipsisVertical}
              color="onHeader"
              label={t('common.moreActions')}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={formatPatientName(detail.patient)}
          actions={menuActions}
          onClose={sheetProps.onClose}
        />
      )}
      {openSheet === 'changeTime' && <ChangeTimeSheet {...sheetProps} />}
      {openSheet === 'changePractitioner' && <ChangePractitionerSheet {...sheetProps} />}
      {openSheet === 'cancel' && <CancelVisitSheet {...sheetProps} />}
    </>
  );
}
