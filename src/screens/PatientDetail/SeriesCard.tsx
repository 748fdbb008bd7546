import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, DividedList, ListRow, useToast } from '../../components/common';
import { useSeriesLabels } from '../../components/series/useSeriesLabels';
import { formatColleagueName } from '../../components/visits/names';
import { canPlanSeries } from '../../domain/carePlan';
import type { VisitSeries } from '../../domain/entities';
import { findNextDate } from '../../domain/recurrence';
import { capitalize } from '../../i18n/formatters';
import { useMembership } from '../../store/hooks';
import type { PatientCare } from '../../store/queries/patientCareQueries';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { useToday } from '../../store/useToday';

export function SeriesCard({ care }: { care: PatientCare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const currentSeries = care.series.filter(series => findNextDate(series, today));
  return (
    <Card
      title={t('series.title')}
      isList={currentSeries.length > 0}
      action={
        <Button
          variant="text"
          icon={faPlus}
          label={t('series.plan')}
          accessibilityLabel={t('series.planVisits')}
          onPress={() => navigation.navigate('VisitSeries', { patientId: care.patient.id })}
        />
      }
    >
      {currentSeries.length === 0 && <AppText color="textMuted">{t('series.empty')}</AppText>}
      <DividedList>
        {currentSeries.map(series => (
          <SeriesRow key={series.id} series={series} />
        ))}
      </DividedList>
    </Card>
  );
}

function SeriesRow({ series }: { series: VisitSeries }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { formatSchedule, listPeriodLabels } = useSeriesLabels();
  const member = useMembership();
  const today = useToday();
  const { id: seriesId, patientId, practitionerId } = series;
  const practitioner = useGetPractitionersQuery().data?.find(({ id }) => id === practitionerId);
  const name = formatColleagueName(practitioner?.displayName ?? null);
  const hasLeft =
    practitioner && (!practitioner.active || (practitioner.accessEndDate ?? today) < today);
  const assignee =
    practitionerId === member.practitioner.id
      ? t('visit.withYou')
      : t('visit.withColleague', { name });
  const labels = [
    hasLeft ? t('series.inactivePractitioner', { name }) : assignee,
    ...listPeriodLabels(series),
  ];
  return (
    <ListRow
      icon={faRepeat}
      title={formatSchedule(series)}
      subtitle={[series.careItems.join(', '), capitalize(labels.join(' · '))]
        .filter(Boolean)
        .join('\n')}
      isDestructive={hasLeft}
      onPress={() =>
        canPlanSeries(series, member)
          ? navigation.navigate('VisitSeries', { patientId, seriesId })
          : showError('planning_right_required')
      }
    />
  );
}
