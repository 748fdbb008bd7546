import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { PasswordField } from '../../components/account/CredentialFields';
import { RequestFormScreen } from '../../components/account/RequestFormScreen';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Card, getNextFieldProps, Notice, useToast } from '../../components/common';
import { newPasswordSchema, passwordSchema } from '../../domain/accountSchemas';
import type { RootScreenProps } from '../../routes/types';
import { changePassword } from '../../services/api/accountApi';
import { useServices } from '../../store/hooks';

const schema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useToast();
  const form = useRequestForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async sendRequest(values) {
      await changePassword(api, values);
      showToast({ message: t('settings.changePassword.saved') });
      navigation.goBack();
    },
    errorFields: { wrong_password: 'currentPassword' },
  });

  return (
    <RequestFormScreen
      title={t('settings.changePassword.title')}
      submitLabel={t('common.save')}
      form={form}
    >
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.currentPassword')}
          {...getNextFieldProps(form, 'newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          isNew
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        <Notice message={t('settings.changePassword.message')} />
      </Card>
    </RequestFormScreen>
  );
}
