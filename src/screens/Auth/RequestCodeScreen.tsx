import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faUserNurse } from '@fortawesome/free-solid-svg-icons/faUserNurse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { EmailField } from '../../components/account/CredentialFields';
import { RequestFormScreen } from '../../components/account/RequestFormScreen';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Card } from '../../components/common';
import { emailSchema } from '../../domain/accountSchemas';
import { selectLanguage } from '../../i18n/i18n';
import type { AuthScreenProps } from '../../routes/authTypes';
import { requestCode } from '../../services/api/accountApi';
import { useServices } from '../../store/hooks';
import { StepIntroduction } from './StepIntroduction';

const schema = z.object({ email: emailSchema });

/** The first step of a sign-up or a password reset. */
export function RequestCodeScreen({
  navigation,
  route,
}: AuthScreenProps<'RequestCode'>): ReactNode {
  const { purpose } = route.params;
  const { t, i18n } = useTranslation();
  const { api } = useServices();
  const form = useRequestForm({
    schema,
    defaultValues: { email: route.params.email },
    async sendRequest({ email }) {
      await requestCode(api, purpose, { email, language: selectLanguage(i18n.languages) });
      navigation.navigate('EnterCode', { purpose, email });
    },
    errorFields: { invalid_input: 'email' },
  });

  return (
    <RequestFormScreen
      title={t(`auth.${purpose}.title`)}
      submitLabel={t('auth.sendCode')}
      form={form}
      guardsInput={false}
    >
      <Card>
        <StepIntroduction
          icon={purpose === 'signUp' ? faUserNurse : faKey}
          title={t('auth.emailStep')}
          message={t(`auth.${purpose}.emailMessage`)}
        />
        <EmailField
          control={form.control}
          name="email"
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </RequestFormScreen>
  );
}
