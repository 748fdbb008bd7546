import { useTranslation } from 'react-i18next';
import { canPlanSeries } from '../../domain/carePlan';
import { restoreSeries, type SeriesSnapshot } from '../../services/actions/seriesActions';
import { useMembership, useRunAction } from '../../store/hooks';
import { useToast } from '../common';

type ShowSeriesToast = (snapshot: SeriesSnapshot, practitionerId?: string) => void;

/**
 * Returns a function that confirms an edit of a series. It offers Undo unless the series is now
 * that of `practitionerId`, and the user has no right to take it back.
 */
export function useSeriesToast(): ShowSeriesToast {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const member = useMembership();
  return (snapshot, practitionerId = member.practitioner.id) =>
    showToast({
      message: t('series.saved'),
      onUndo: canPlanSeries({ practitionerId }, member)
        ? () => runAction(restoreSeries, snapshot)
        : undefined,
    });
}
