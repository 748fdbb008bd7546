import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, FormTextField, IconButton, MultiChoiceChips } from '../common';
import type { CarePlanItem } from '../../domain/entities';
import { MAX_NAME_LENGTH } from '../../domain/inputSchemas';
import { getErrorMessage } from '../../i18n/errorMessages';

/** `typedCareItem` is the text in the care field. It is saved even if "+" was not pressed. */
interface CareValues {
  carePlanItemIds: string[];
  freeTextCareItems: string[];
  typedCareItem: string;
}

export function listFreeTextCare({ freeTextCareItems, typedCareItem }: CareValues): string[] {
  return [...new Set([...freeTextCareItems, typedCareItem])].filter(Boolean);
}

interface Props {
  carePlan: readonly CarePlanItem[];
}

/** The planned and typed care as chips, and a text field for more. It needs a `FormProvider`. */
export function CareFields({ carePlan }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<CareValues>();
  const { control } = form;
  const planItemIds = useController({ control, name: 'carePlanItemIds' }).field;
  const { field: freeTextItems, fieldState } = useController({
    control,
    name: 'freeTextCareItems',
  });
  const typedItem = useWatch({ control, name: 'typedCareItem' }).trim();
  const [isTyping, setIsTyping] = useState(false);
  const hasChips = carePlan.length + freeTextItems.value.length > 0;
  const hasTextField = isTyping || typedItem !== '' || carePlan.length === 0;

  function addTypedItem(): void {
    if (typedItem && !freeTextItems.value.includes(typedItem)) {
      freeTextItems.onChange([...freeTextItems.value, typedItem]);
    }
    form.setValue('typedCareItem', '', { shouldDirty: true });
  }

  return (
    <>
      {hasChips && (
        <MultiChoiceChips
          label={t('newAppointment.care')}
          error={fieldState.error && getErrorMessage(fieldState.error.message)}
          options={carePlan.map(({ id, label }) => ({ value: id, label }))}
          values={planItemIds.value}
          onChange={planItemIds.onChange}
        >
          {freeTextItems.value.map(item => (
            <Chip
              key={item}
              role="checkbox"
              label={item}
              isSelected
              onPress={() =>
                freeTextItems.onChange(freeTextItems.value.filter(other => other !== item))
              }
            />
          ))}
          {!hasTextField && (
            <Chip icon={faPlus} label={t('common.other')} onPress={() => setIsTyping(true)} />
          )}
        </MultiChoiceChips>
      )}
      {hasTextField && (
        <FormTextField
          control={control}
          name="typedCareItem"
          label={t(hasChips ? 'newAppointment.otherCare' : 'newAppointment.care')}
          placeholder={t('newAppointment.carePlaceholder')}
          autoFocus={isTyping}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={addTypedItem}
          trailing={
            typedItem !== '' && (
              <IconButton
                icon={faPlus}
                label={t('newAppointment.addCare')}
                onPress={addTypedItem}
              />
            )
          }
        />
      )}
    </>
  );
}
