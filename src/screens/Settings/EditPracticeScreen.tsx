import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PracticeForm } from '../../components/account/PracticeForm';
import { SelectField, useToast } from '../../components/common';
import type { PracticeInput } from '../../domain/accountSchemas';
import type { RootScreenProps } from '../../routes/types';
import { useMembership } from '../../store/hooks';
import { useUpdatePracticeMutation } from '../../store/queries/memberQueries';

const EXPORT_DELAYS_MIN = [0, 10, 30, 120, 720, 1440];

export function EditPracticeScreen({ navigation }: RootScreenProps<'EditPractice'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { practice } = useMembership();
  const { name, postcode, timeZone, phoneRegion } = practice;
  const [exportDelayMin, setExportDelayMin] = useState(practice.exportDelayMin);
  const [updatePractice] = useUpdatePracticeMutation();

  async function sendRequest(values: PracticeInput): Promise<void> {
    await updatePractice({ ...values, exportDelayMin }).unwrap();
    showToast({ message: t('settings.practiceSaved') });
    navigation.goBack();
  }

  function describeDelay(minutes: number): string {
    if (minutes === 0) {
      return t('settings.exportDelay.none');
    }
    return minutes < 60
      ? t('settings.exportDelay.minutes', { count: minutes })
      : t('settings.exportDelay.hours', { count: minutes / 60 });
  }

  return (
    <PracticeForm
      title={t('settings.practice')}
      submitLabel={t('common.save')}
      defaultValues={{ name, postcode, timeZone, phoneRegion }}
      sendRequest={sendRequest}
    >
      <SelectField<number>
        label={t('settings.exportDelay.label')}
        hint={t('settings.exportDelay.hint')}
        options={EXPORT_DELAYS_MIN.map(value => ({ value, label: describeDelay(value) }))}
        value={exportDelayMin}
        onChange={setExportDelayMin}
      />
    </PracticeForm>
  );
}
