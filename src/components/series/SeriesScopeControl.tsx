import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canPlanSeries } from '../../domain/carePlan';
import type { Visit } from '../../domain/entities';
import { useMembership } from '../../store/hooks';
import { useGetPatientCareQuery } from '../../store/queries/patientCareQueries';
import { useToday } from '../../store/useToday';
import { ChoiceChips } from '../common';

const SCOPES = ['visit', 'following'] as const;

export type SeriesScope = (typeof SCOPES)[number];

/** Tells whether `visit` is an upcoming visit of a series that the user may edit. */
export function useCanEditSeries({ patientId, seriesId, date }: Visit): boolean {
  const member = useMembership();
  const today = useToday();
  const { currentData: care } = useGetPatientCareQuery(patientId, { skip: !seriesId });
  const series = care?.series.find(({ id }) => id === seriesId);
  return !!series && date >= today && canPlanSeries(series, member);
}

interface Props {
  visit: Visit;
  value: SeriesScope;
  onChange(scope: SeriesScope): void;
}

/** Renders nothing unless the user may change the following visits too. */
export function SeriesScopeControl({ visit, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    useCanEditSeries(visit) && (
      <ChoiceChips
        label={t('series.scope.label')}
        options={SCOPES.map(scope => ({ value: scope, label: t(`series.scope.${scope}`) }))}
        value={value}
        onChange={onChange}
      />
    )
  );
}
