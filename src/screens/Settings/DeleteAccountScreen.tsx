import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faFileMedical } from '@fortawesome/free-solid-svg-icons/faFileMedical';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { PasswordField } from '../../components/account/CredentialFields';
import { RequestFormScreen } from '../../components/account/RequestFormScreen';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Card, IconText, Notice } from '../../components/common';
import { passwordSchema } from '../../domain/accountSchemas';
import { AppError } from '../../domain/errors';
import { deleteAccount } from '../../services/api/accountApi';
import { useServices, useSyncState } from '../../store/hooks';

const schema = z.object({ password: passwordSchema });

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const { pendingCount } = useSyncState();
  const form = useRequestForm({
    schema,
    defaultValues: { password: '' },
    async sendRequest(values) {
      // Work that can still be sent must not be lost with the account.
      await session.workspace?.engine.sync();
      if (session.state.member && session.workspace?.engine.state.pendingCount) {
        throw new AppError('changes_pending', 'The change queue is not empty.');
      }
      await deleteAccount(api, values);
      await session.signOut('accountDeleted');
    },
    errorFields: { wrong_password: 'password' },
  });

  return (
    <RequestFormScreen
      title={t('settings.deleteAccount.title')}
      submitLabel={t('settings.deleteAccount.submit')}
      form={form}
      isDestructive
      guardsInput={false}
    >
      <Card title={t('settings.deleteAccount.heading')}>
        <IconText icon={faBan} iconColor="danger" text={t('settings.deleteAccount.access')} />
        <IconText icon={faMobileScreen} text={t('settings.deleteAccount.devices')} />
        <IconText icon={faFileMedical} text={t('settings.deleteAccount.records')} />
      </Card>
      {pendingCount > 0 && (
        <Notice tone="warning" message={t('auth.membership.pending', { count: pendingCount })} />
      )}
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t('settings.currentPassword')}
        />
      </Card>
    </RequestFormScreen>
  );
}
