import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceChips, Notice, useToast } from '../../components/common';
import { CareFormScreen } from '../../components/patients/CareFormScreen';
import { PatientCareLoader } from '../../components/patients/PatientCareLoader';
import { RemovalButton } from '../../components/patients/RemovalButton';
import { useSeriesLabels } from '../../components/series/useSeriesLabels';
import { canPlanSeries, findSeriesEndingWith } from '../../domain/carePlan';
import { type CarePlanItemInput, carePlanItemSchema } from '../../domain/careSchemas';
import { findNextDate } from '../../domain/recurrence';
import type { RootScreenProps } from '../../routes/types';
import {
  createCarePlanItem,
  deleteCarePlanItem,
  updateCarePlanItem,
} from '../../services/actions/carePlanActions';
import { useMembership, useRunAction } from '../../store/hooks';
import type { PatientCare } from '../../store/queries/patientCareQueries';
import { useToday } from '../../store/useToday';
import { CarePlanItemFields } from './CarePlanItemFields';

type Props = RootScreenProps<'CarePlanItem'>;

// The choices, beside the ids of the patient's series, of the visits that give new care.
const NEW_SERIES = 'new';
const NO_SERIES = 'none';

const EMPTY_TEXTS = { label: '', actCode: '', instructions: '', frequency: '' };

export function CarePlanItemScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <PatientCareLoader
      patientId={props.route.params.patientId}
      title={t('carePlan.title')}
      renderScreen={care => <CarePlanItemEditor {...props} care={care} />}
    />
  );
}

function CarePlanItemEditor({ navigation, route, care }: Props & { care: PatientCare }): ReactNode {
  const { t } = useTranslation();
  const { formatSchedule } = useSeriesLabels();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const member = useMembership();
  const today = useToday();
  const { patientId, itemId } = route.params;
  // The record as the form opened: a colleague's edit that arrives meanwhile is not overwritten.
  const [item] = useState(care.carePlan.find(({ id }) => id === itemId));
  const currentSeries = care.series.filter(
    series => findNextDate(series, today) && canPlanSeries(series, member),
  );
  const [planning, setPlanning] = useState(currentSeries[0]?.id ?? NEW_SERIES);
  const form = useForm<CarePlanItemInput>({
    resolver: zodResolver(carePlanItemSchema),
    defaultValues: item ?? { ...EMPTY_TEXTS, startDate: today, endDate: null },
  });
  const endDate = useWatch({ control: form.control, name: 'endDate' });
  const followingSeries = item ? findSeriesEndingWith(item, endDate, care.series) : [];
  const isSeriesLocked = followingSeries.some(series => !canPlanSeries(series, member));

  async function saveItem(input: CarePlanItemInput): Promise<() => void> {
    if (item) {
      await runAction(updateCarePlanItem, { item, input });
    } else {
      const { id } = await runAction(createCarePlanItem, { ...input, patientId });
      if (planning !== NO_SERIES) {
        const seriesId = planning === NEW_SERIES ? undefined : planning;
        return () => navigation.replace('VisitSeries', { patientId, seriesId, itemId: id });
      }
    }
    showToast({ message: t('carePlan.saved') });
    return navigation.goBack;
  }

  return (
    <CareFormScreen
      title={t(item ? 'carePlan.editTitle' : 'carePlan.add')}
      submitLabel={t('common.save')}
      form={form}
      onSave={saveItem}
      renderNotices={() =>
        followingSeries.length > 0 && (
          <Notice
            tone={isSeriesLocked ? 'warning' : 'primary'}
            message={t(isSeriesLocked ? 'carePlan.seriesLocked' : 'carePlan.seriesFollows')}
          />
        )
      }
      renderRemoval={saveAndLeave =>
        item && (
          <RemovalButton
            label={t('carePlan.delete')}
            title={t('carePlan.deleteTitle')}
            message={t('carePlan.deleteMessage')}
            onConfirm={() =>
              saveAndLeave(async () => {
                await runAction(deleteCarePlanItem, { itemId: item.id });
                return navigation.goBack;
              })
            }
          />
        )
      }
    >
      <CarePlanItemFields form={form} patient={care.patient} item={item} />
      {!item && (
        <Card>
          <ChoiceChips<string>
            label={t('carePlan.planning.label')}
            hint={planning === NO_SERIES ? undefined : t('carePlan.planning.hint')}
            options={[
              ...currentSeries.map(series => ({ value: series.id, label: formatSchedule(series) })),
              { value: NEW_SERIES, label: t('carePlan.planning.newSeries') },
              { value: NO_SERIES, label: t('carePlan.planning.later') },
            ]}
            value={planning}
            onChange={setPlanning}
          />
        </Card>
      )}
    </CareFormScreen>
  );
}
