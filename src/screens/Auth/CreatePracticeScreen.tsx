import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PracticeForm } from '../../components/account/PracticeForm';
import { Notice } from '../../components/common';
import type { PracticeInput } from '../../domain/accountSchemas';
import { getErrorCode } from '../../domain/errors';
import { TERRITORIES } from '../../domain/territories';
import { createPractice } from '../../services/api/accountApi';
import { useServices } from '../../store/hooks';

const [{ phoneRegion, timeZone }] = TERRITORIES;

export function CreatePracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, session } = useServices();

  async function sendRequest(values: PracticeInput): Promise<void> {
    try {
      await createPractice(api, values);
    } catch (error) {
      // An earlier attempt succeeded, and its answer was lost.
      if (getErrorCode(error) !== 'already_member') {
        throw error;
      }
    }
    await session.refreshMembership();
  }

  return (
    <PracticeForm
      title={t('auth.createPractice.title')}
      submitLabel={t('auth.createPractice.submit')}
      defaultValues={{ name: '', postcode: '', phoneRegion, timeZone }}
      sendRequest={sendRequest}
    >
      <Notice message={t('auth.createPractice.message')} />
    </PracticeForm>
  );
}
