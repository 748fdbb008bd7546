import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { PasswordField } from '../../components/account/CredentialFields';
import { RequestFormScreen } from '../../components/account/RequestFormScreen';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Card, FormTextField, getNextFieldProps } from '../../components/common';
import { mailedCodeSchema, newPasswordSchema } from '../../domain/accountSchemas';
import { nameSchema } from '../../domain/inputSchemas';
import { selectLanguage } from '../../i18n/i18n';
import type { AuthScreenProps } from '../../routes/authTypes';
import { resetPassword, verifyEmail } from '../../services/api/accountApi';
import { useServices } from '../../store/hooks';
import { codeInputStyle } from './codeInputStyle';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntroduction } from './StepIntroduction';

const signUpSchema = z.object({
  code: mailedCodeSchema,
  displayName: nameSchema,
  password: newPasswordSchema,
});
const resetSchema = signUpSchema.extend({ displayName: z.string() });

/** The second step of a sign-up or a password reset, which ends signed in. */
export function EnterCodeScreen({ route }: AuthScreenProps<'EnterCode'>): ReactNode {
  const { purpose, email } = route.params;
  const isSignUp = purpose === 'signUp';
  const { t, i18n } = useTranslation();
  const { api, session } = useServices();
  const form = useRequestForm({
    schema: isSignUp ? signUpSchema : resetSchema,
    defaultValues: { code: '', displayName: '', password: '' },
    async sendRequest({ displayName, ...values }) {
      const language = selectLanguage(i18n.languages);
      const request = { ...values, email, language, ...session.getDeviceDescription() };
      const tokens = isSignUp
        ? await verifyEmail(api, { ...request, displayName })
        : await resetPassword(api, request);
      await session.signInWithTokens(tokens);
    },
    errorFields: { invalid_code: 'code' },
  });

  return (
    <RequestFormScreen
      title={t(`auth.${purpose}.title`)}
      submitLabel={t(`auth.${purpose}.submit`)}
      form={form}
    >
      <Card>
        <StepIntroduction
          icon={faEnvelopeOpenText}
          title={t('auth.codeStep')}
          message={t(`auth.${purpose}.codeMessage`, { email })}
        />
        <FormTextField
          control={form.control}
          name="code"
          label={t('auth.code')}
          autoComplete="one-time-code"
          inputMode="numeric"
          style={codeInputStyle}
        />
        {isSignUp && (
          <FormTextField
            control={form.control}
            name="displayName"
            label={t('auth.name')}
            hint={t('auth.nameHint')}
            autoCapitalize="words"
            autoComplete="name"
            {...getNextFieldProps(form, 'password')}
          />
        )}
        <PasswordField
          control={form.control}
          name="password"
          label={t(isSignUp ? 'auth.password' : 'auth.newPassword')}
          isNew
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <ResendCodeButton purpose={purpose} email={email} />
    </RequestFormScreen>
  );
}
