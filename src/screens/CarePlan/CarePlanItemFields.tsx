import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ButtonRow,
  Card,
  DateField,
  FormTextField,
  USER_EDIT_OPTIONS,
} from '../../components/common';
import { EndDateField } from '../../components/series/EndDateField';
import { findItemsToRenew, hasEnded } from '../../domain/carePlan';
import type { CarePlanItemInput } from '../../domain/careSchemas';
import { addCivilDays } from '../../domain/civilDates';
import { type CarePlanItem, getPatientName, type Patient } from '../../domain/entities';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useToday } from '../../store/useToday';
import { CareSuggestions } from './CareSuggestions';

interface Props {
  form: UseFormReturn<CarePlanItemInput>;
  patient: Patient;
  /** The item that is edited, or undefined for a new one. */
  item: CarePlanItem | undefined;
}

export function CarePlanItemFields({ form, patient, item }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = form;
  const { errors } = useFormState({ control });
  const [label, startDate, endDate] = useWatch({
    control,
    name: ['label', 'startDate', 'endDate'],
  });
  // A renewal's "30 days" count from the end of the current prescription.
  const renewalDate =
    item?.endDate && (hasEnded(item, today) ? today : addCivilDays(item.endDate, 1));
  const isDueForRenewal = item !== undefined && findItemsToRenew([item], today).length > 0;

  const careCard = (
    <Card title={getPatientName(patient)}>
      <FormTextField
        control={control}
        name="label"
        label={t('carePlan.label')}
        placeholder={t('carePlan.labelPlaceholder')}
      />
      {!item && (
        <CareSuggestions
          text={label}
          onSelect={suggestion => {
            setValue('label', suggestion.label, USER_EDIT_OPTIONS);
            setValue('actCode', suggestion.actCode, USER_EDIT_OPTIONS);
          }}
        />
      )}
      <FormTextField
        control={control}
        name="instructions"
        label={t('carePlan.instructions')}
        placeholder={t('carePlan.instructionsPlaceholder')}
        hint={item && t('carePlan.instructionsHint')}
        multiline
      />
      <ButtonRow>
        <FormTextField
          control={control}
          name="actCode"
          label={t('carePlan.actCode')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="frequency"
          label={t('carePlan.frequency')}
          placeholder={t('carePlan.frequencyPlaceholder')}
        />
      </ButtonRow>
    </Card>
  );
  const periodCard = (
    <Card title={isDueForRenewal ? item.label : undefined}>
      <DateField
        label={t('carePlan.startDate')}
        value={startDate}
        onChange={value => setValue('startDate', value, USER_EDIT_OPTIONS)}
      />
      <EndDateField
        label={renewalDate ? t('carePlan.extendBy') : undefined}
        startDate={renewalDate || startDate}
        value={endDate}
        hint={t('carePlan.endDateHint')}
        error={errors.endDate && getErrorMessage(errors.endDate.message)}
        onChange={value => setValue('endDate', value, USER_EDIT_OPTIONS)}
      />
    </Card>
  );

  return (
    <>
      {isDueForRenewal && periodCard}
      {careCard}
      {!isDueForRenewal && periodCard}
    </>
  );
}
