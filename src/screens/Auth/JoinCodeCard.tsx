import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Button, Card, FormTextField } from '../../components/common';
import { joinCodeSchema } from '../../domain/accountSchemas';
import { useServices } from '../../store/hooks';
import { codeInputStyle } from './codeInputStyle';

const schema = z.object({ joinCode: joinCodeSchema });

export function JoinCodeCard({ onJoined }: { onJoined(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const form = useRequestForm({
    schema,
    defaultValues: { joinCode: '' },
    sendRequest: ({ joinCode }) => session.joinPractice(joinCode).then(onJoined),
    errorFields: { unknown_join_code: 'joinCode' },
  });

  return (
    <Card title={t('auth.join.title')}>
      <FormTextField
        control={form.control}
        name="joinCode"
        label={t('auth.join.code')}
        hint={t('auth.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        style={codeInputStyle}
        onSubmitEditing={form.submitForm}
      />
      {form.errorNotice}
      <Button
        label={t('auth.join.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Card>
  );
}
