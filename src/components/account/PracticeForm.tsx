import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type PracticeInput, practiceSchema } from '../../domain/accountSchemas';
import { getPostcodeTerritory, TERRITORIES, type Territory } from '../../domain/territories';
import { Card, FormTextField, SelectField } from '../common';
import { RequestFormScreen } from './RequestFormScreen';
import { useRequestForm } from './useRequestForm';

interface Props {
  title: string;
  submitLabel: string;
  defaultValues: PracticeInput;
  sendRequest(values: PracticeInput): Promise<unknown>;
  children?: ReactNode;
}

/** The screen that creates or edits a practice. */
export function PracticeForm({
  defaultValues,
  sendRequest,
  children,
  ...screenProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRequestForm({ schema: practiceSchema, defaultValues, sendRequest });
  const phoneRegion = useWatch({ control: form.control, name: 'phoneRegion' });

  function selectTerritory(territory: Territory | undefined): void {
    if (territory && territory.phoneRegion !== phoneRegion) {
      form.setValue('phoneRegion', territory.phoneRegion, { shouldDirty: true });
      form.setValue('timeZone', territory.timeZone, { shouldDirty: true });
    }
  }

  function selectPostcodeTerritory(text: string): void {
    const { data: postcode } = practiceSchema.shape.postcode.safeParse(text);
    selectTerritory(postcode ? getPostcodeTerritory(postcode) : undefined);
  }

  return (
    <RequestFormScreen form={form} {...screenProps}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('practiceForm.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="postcode"
          label={t('practiceForm.postcode')}
          hint={t('practiceForm.postcodeHint')}
          autoComplete="postal-code"
          inputMode="numeric"
          onChange={event => selectPostcodeTerritory(event.nativeEvent.text)}
        />
        <SelectField
          label={t('practiceForm.territory')}
          hint={t('practiceForm.territoryHint')}
          options={TERRITORIES.map(territory => ({
            value: territory.phoneRegion,
            label: t(`practiceForm.territories.${territory.phoneRegion}`),
          }))}
          value={phoneRegion}
          onChange={value => selectTerritory(TERRITORIES.find(item => item.phoneRegion === value))}
        />
        {children}
      </Card>
    </RequestFormScreen>
  );
}
