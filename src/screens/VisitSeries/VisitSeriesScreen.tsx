import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Notice, useToast } from '../../components/common';
import { CareFormScreen } from '../../components/patients/CareFormScreen';
import { PatientCareLoader } from '../../components/patients/PatientCareLoader';
import { RemovalButton } from '../../components/patients/RemovalButton';
import { useSeriesLabels } from '../../components/series/useSeriesLabels';
import { useSeriesToast } from '../../components/series/useSeriesToast';
import { CareFields, listFreeTextCare } from '../../components/visits/CareFields';
import { hasEnded } from '../../domain/carePlan';
import { addCivilDays } from '../../domain/civilDates';
import { getPatientName, type VisitSeries } from '../../domain/entities';
import { findNextDate, isCareSuspended, listRules } from '../../domain/recurrence';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/types';
import {
  createSeries,
  restoreSeries,
  setSeriesEndDate,
  updateSeries,
} from '../../services/actions/seriesActions';
import { useRunAction } from '../../store/hooks';
import type { PatientCare } from '../../store/queries/patientCareQueries';
import { useToday } from '../../store/useToday';
import { ScheduleFields } from './ScheduleFields';
import { type SeriesValues, useSeriesForm } from './useSeriesForm';

type Props = RootScreenProps<'VisitSeries'>;

export function VisitSeriesScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  const { patientId, itemId } = props.route.params;
  return (
    <PatientCareLoader
      patientId={patientId}
      title={t('series.title')}
      isReady={({ carePlan }) => !itemId || carePlan.some(item => item.id === itemId)}
      renderScreen={care => <SeriesEditor {...props} care={care} />}
    />
  );
}

function SeriesEditor({ navigation, route, care }: Props & { care: PatientCare }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatSummary } = useSeriesLabels();
  const { showToast } = useToast();
  const showSeriesToast = useSeriesToast();
  const runAction = useRunAction();
  const today = useToday();
  const form = useSeriesForm(care, route.params);
  const values = form.watch();
  const { patient, carePlan } = care;
  const series = care.series.find(({ id }) => id === route.params.seriesId);
  const stopDate = values.startDate > today ? values.startDate : today;
  const isSelected = ({ id }: { id: string }): boolean => values.carePlanItemIds.includes(id);
  const otherSeries = care.series.filter(
    other => other !== series && findNextDate(other, stopDate),
  );
  const duplicateItem = carePlan.find(
    item => isSelected(item) && otherSeries.some(other => other.carePlanItemIds.includes(item.id)),
  );

  // The first rule is the series itself. Each of the others is a change that someone has planned.
  const replacedRule =
    series && listRules(series).find((rule, index) => index > 0 && rule.startDate > stopDate);

  async function saveSeries(savedValues: SeriesValues): Promise<() => void> {
    const input = {
      ...savedValues,
      carePlanItemIds: savedValues.carePlanItemIds.filter(id =>
        carePlan.some(item => item.id === id),
      ),
      freeTextCareItems: listFreeTextCare(savedValues),
    };
    if (series) {
      const snapshot = await runAction(updateSeries, { ...input, seriesId: series.id });
      showSeriesToast(snapshot, input.practitionerId);
    } else {
      await runAction(createSeries, { ...input, patientId: patient.id });
      showToast({ message: t('series.planned') });
    }
    return navigation.goBack;
  }

  async function stopSeries({ id: seriesId, endDate }: VisitSeries): Promise<() => void> {
    const lastDate = addCivilDays(stopDate, -1);
    const snapshot = await runAction(setSeriesEndDate, {
      seriesId,
      endDate: endDate && endDate < lastDate ? endDate : lastDate,
    });
    showToast({
      message: t('series.stopped'),
      onUndo: () => runAction(restoreSeries, snapshot),
    });
    return navigation.goBack;
  }

  return (
    <CareFormScreen
      title={t(series ? 'series.editTitle' : 'series.title')}
      submitLabel={t(series ? 'common.save' : 'series.planVisits')}
      form={form}
      onSave={saveSeries}
      renderNotices={() => (
        <>
          {replacedRule && (
            <Notice
              tone="warning"
              message={t('series.replacesLaterRule', { date: formatDate(replacedRule.startDate) })}
            />
          )}
          <Notice tone="primary" message={formatSummary(values)} />
        </>
      )}
      renderRemoval={saveAndLeave =>
        series && (
          <RemovalButton
            label={t('series.stop')}
            title={t('series.stopTitle')}
            message={t('series.stopMessage', { date: formatDate(stopDate) })}
            onConfirm={() => saveAndLeave(() => stopSeries(series))}
          />
        )
      }
    >
      {isCareSuspended(patient, values.startDate) && (
        <Notice tone="warning" message={t('series.suspended')} />
      )}
      <Card title={getPatientName(patient)}>
        <FormProvider {...form}>
          <CareFields
            carePlan={carePlan.filter(item => isSelected(item) || !hasEnded(item, today))}
          />
        </FormProvider>
        {duplicateItem && (
          <Notice tone="warning" message={t('series.duplicate', { label: duplicateItem.label })} />
        )}
      </Card>
      <ScheduleFields form={form} values={values} isNew={!series} />
    </CareFormScreen>
  );
}
