import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PracticeForm } from '../../components/account/PracticeForm';
import { useToast } from '../../components/common';
import type { PracticeInput } from '../../domain/accountSchemas';
import type { RootScreenProps } from '../../routes/types';
import { useMembership } from '../../store/hooks';
import { useUpdatePracticeMutation } from '../../store/queries/memberQueries';

export function EditPracticeScreen({ navigation }: RootScreenProps<'EditPractice'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { name, postcode, timeZone, phoneRegion } = useMembership().practice;
  const [updatePractice] = useUpdatePracticeMutation();

  async function sendRequest(values: PracticeInput): Promise<void> {
    await updatePractice(values).unwrap();
    showToast({ message: t('settings.practiceSaved') });
    navigation.goBack();
  }

  return (
    <PracticeForm
      title={t('settings.practice')}
      submitLabel={t('common.save')}
      defaultValues={{ name, postcode, timeZone, phoneRegion }}
      sendRequest={sendRequest}
    />
  );
}
