import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type SheetAction, useToast } from '../../components/common';
import { useCanEditSeries } from '../../components/series/SeriesScopeControl';
import { getVisitPermissionError, type VisitAction } from '../../domain/visitPermissions';
import { isTransitionAllowed } from '../../domain/visitStatus';
import { getErrorMessage } from '../../i18n/errorMessages';
import { undoVisitStart } from '../../services/actions/visitStatusActions';
import { useMembership, useRunAction } from '../../store/hooks';
import type { VisitDetail } from '../../store/queries/visitQueries';
import { useToday } from '../../store/useToday';

export type VisitSheetName = 'changeTime' | 'changePractitioner' | 'cancel';

export function useVisitMenuActions(
  { visit, displayedStatus }: VisitDetail,
  onOpenSheet: (name: VisitSheetName) => void,
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const runAction = useRunAction();
  const member = useMembership();
  const today = useToday();
  const canEditSeries = useCanEditSeries(visit);
  const { patientId, seriesId, date } = visit;

  /** A refused action stays listed, with the reason. */
  function getAvailability(action: VisitAction): Pick<SheetAction, 'isDisabled' | 'description'> {
    const errorCode = getVisitPermissionError(action, visit, member, today);
    return errorCode ? { isDisabled: true, description: getErrorMessage(errorCode) } : {};
  }

  const menuActions: SheetAction[] = [
    {
      label: t('visit.actions.changeTime'),
      icon: faClock,
      onPress: () => onOpenSheet('changeTime'),
      ...getAvailability('move'),
    },
    {
      label: t('visit.actions.changePractitioner'),
      icon: faRightLeft,
      onPress: () => onOpenSheet('changePractitioner'),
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
      onPress: () => onOpenSheet('cancel'),
      ...getAvailability('cancel'),
    });
  }
  return menuActions;
}
