import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet, Notice, TextField, TimeField } from '../../components/common';
import type { TextFieldProps } from '../../components/common/TextField';
import { BirthDateField } from '../../components/patients/BirthDateField';
import { PractitionerField } from '../../components/visits/PractitionerField';
import type { Fields } from '../../domain/changes';
import { getErrorMessage } from '../../i18n/errorMessages';
import { resendChange } from '../../services/actions/syncReviewActions';
import { useMembership, useRunAction } from '../../store/hooks';
import type { QueueItem } from '../../store/queries/syncQueries';
import { useToday } from '../../store/useToday';
import { type CorrectableField, createCorrectionSchema, getCorrectableFields } from './corrections';

const INPUT_OPTIONS: Partial<Record<CorrectableField, Partial<TextFieldProps>>> = {
  phone: { inputMode: 'tel' },
  durationMin: { inputMode: 'numeric' },
  instructions: { multiline: true },
  text: { multiline: true },
  comment: { multiline: true },
};

interface Props {
  item: QueueItem;
  onResent(): void;
  onClose(): void;
}

export function CorrectionSheet({ item, onResent, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { phoneRegion } = useMembership().practice;
  const today = useToday();
  const fieldNames = getCorrectableFields(item);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: Object.fromEntries(
      fieldNames.map(name => [name, String(item.changedFields[name] ?? '')]),
    ),
    resolver: zodResolver(createCorrectionSchema(fieldNames, phoneRegion, today)),
  });

  async function resendCorrection(correctedFields: Fields): Promise<void> {
    await runAction(resendChange, { changeId: item.id, correctedFields });
    onResent();
  }

  return (
    <FormSheet
      title={t('syncStatus.refused.correctTitle')}
      submitLabel={t('syncStatus.refused.resend')}
      hasUnsavedInput={formState.isDirty}
      onSubmit={handleSubmit(resendCorrection)}
      onClose={onClose}
    >
      <Notice tone="warning" message={getErrorMessage(item.errorCode)} />
      {fieldNames.map(name => (
        <CorrectionField key={name} control={control} name={name} />
      ))}
    </FormSheet>
  );
}

interface CorrectionFieldProps {
  control: Control<Record<string, string>, unknown, Fields>;
  name: CorrectableField;
}

function CorrectionField({ control, name }: CorrectionFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const label = t(
    name === 'durationMin' ? 'newAppointment.durationInMinutes' : `syncStatus.fields.${name}`,
  );
  const error = fieldState.error && getErrorMessage(fieldState.error.message);

  switch (name) {
    case 'practitionerId':
      return <PractitionerField value={value} onChange={onChange} />;
    case 'birthDate':
      return <BirthDateField value={value} onChange={onChange} error={error} />;
    case 'date':
      return <DateField label={label} value={value} onChange={onChange} error={error} />;
    case 'time':
      return <TimeField label={label} value={value} onChange={onChange} error={error} />;
    default:
      return (
        <TextField
          {...INPUT_OPTIONS[name]}
          ref={field.ref}
          label={label}
          value={value}
          onChangeText={onChange}
          error={error}
        />
      );
  }
}
