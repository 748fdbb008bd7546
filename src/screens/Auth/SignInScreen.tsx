import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { useRequestForm } from '../../components/account/useRequestForm';
import { AppText, Button, Card, getNextFieldProps, Notice } from '../../components/common';
import { emailSchema, passwordSchema } from '../../domain/accountSchemas';
import { selectLanguage } from '../../i18n/i18n';
import type { AuthScreenProps } from '../../routes/authTypes';
import type { CodePurpose } from '../../services/api/accountApi';
import { useServices, useSession } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { WelcomeLayout } from './WelcomeLayout';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t, i18n } = useTranslation();
  const { session } = useServices();
  const { signOutReason } = useSession();
  const form = useRequestForm({
    schema,
    defaultValues: { email: '', password: '' },
    sendRequest: values => session.signIn({ ...values, language: selectLanguage(i18n.languages) }),
    errorFields: { invalid_input: 'email' },
  });

  function openCodeRequest(purpose: CodePurpose): void {
    navigation.navigate('RequestCode', { purpose, email: form.getValues('email') });
  }

  return (
    <WelcomeLayout title="Tournelle" subtitle={t('auth.tagline')}>
      <Card style={styles.card}>
        {signOutReason && (
          <Notice
            tone={signOutReason === 'accountDeleted' ? 'success' : 'warning'}
            message={t(`auth.signOutReasons.${signOutReason}`)}
          />
        )}
        <EmailField control={form.control} name="email" {...getNextFieldProps(form, 'password')} />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        {form.errorNotice}
        <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        <Button
          label={t('auth.forgotPassword')}
          variant="text"
          onPress={() => openCodeRequest('passwordReset')}
        />
      </Card>
      <AppText color="textMuted" isCentered>
        {t('auth.newUser')}
      </AppText>
      <Button
        label={t('auth.signUp.title')}
        variant="secondary"
        onPress={() => openCodeRequest('signUp')}
      />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  // The last button is text, and its touch target already pads the card.
  card: { paddingBottom: spacing.xs },
});
