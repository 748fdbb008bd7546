import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  BackHeader,
  IconButton,
  type SheetAction,
  StatusChip,
  useToast,
} from '../../components/common';
import { useCanEditSeries } from '../../components/series/SeriesScopeControl';
import { formatPatientName } from '../../components/visits/names';
import { getVisitPermissionError, type VisitAction } from '../../domain/visitPermissions';
import { isTransitionAllowed } from '../../domain/visitStatus';
import { getErrorMessage } from '../../i18n/errorMessages';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { undoVisitStart } from '../../services/actions/visitStatusActions';
import { useMembership, useRunAction } from '../../store/hooks';
import { useToday } from '../../store/useToday';
import { CancelVisitSheet } from './CancelVisitSheet';
import { ChangePractitionerSheet } from './ChangePractitionerSheet';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import type { SectionProps } from './sectionProps';

type SheetName = 'menu' | 'changeTime' | 'changePractitioner' | 'cancel';

export function VisitHeader({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { showError } = useToast();
  const runAction = useRunAction();
  const member = useMembership();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { visit, displayedStatus } = detail;
  const { patientId, seriesId, date } = visit;
  const canEditSeries = useCanEditSeries(visit);
  const sheetProps = { detail, onClose: () => setOpenSheet(null) };

  /** A refused action stays listed, with the reason. */
  function getAvailability(action: VisitAction): Pick<SheetAction, 'isDisabled' | 'description'> {
    const errorCode = getVisitPermissionError(action, visit, member, today);
    return errorCode ? { isDisabled: true, description: getErrorMessage(errorCode) } : {};
  }

  const menuActions: SheetAction[] = [
    {
      label: t('visit.actions.changeTime'),
      icon: faClock,
      onPress: () => setOpenSheet('changeTime'),
      ...getAvailability('move'),
    },
    {
      label: t('visit.actions.changePractitioner'),
      icon: faRightLeft,
      onPress: () => setOpenSheet('changePractitioner'),
      ...getAvailability('move'),
    },
    {
      label: t('patients.detail.open'),
      icon: faUser,
      onPress: () => navigation.navigate('PatientDetail', { patientId }),
    },
    {
      label: t('auditTrail.title'),
      icon: faClockRotateLeft,
      onPress: () => navigation.navigate('VisitAuditTrail', { visitId: visit.id }),
    },
  ];
  if (seriesId && canEditSeries) {
    menuActions.push({
      label: t('series.editTitle'),
      description: t('series.scope.following'),
      icon: faRepeat,
      onPress: () => navigation.navigate('VisitSeries', { patientId, seriesId, date }),
    });
  }
  if (isTransitionAllowed(displayedStatus, 'planned')) {
    menuActions.push({
      label: t('visit.actions.undoStart'),
      icon: faRotateLeft,
      onPress: () => runAction(undoVisitStart, { visitId: visit.id }).catch(showError),
      ...getAvailability('start'),
    });
  }
  if (isTransitionAllowed(displayedStatus, 'cancelled')) {
    menuActions.push({
      label: t('visit.actions.cancel'),
      icon: faBan,
      isDestructive: true,
      onPress: () => setOpenSheet('cancel'),
      ...getAvailability('cancel'),
    });
  }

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
