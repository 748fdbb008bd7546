import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcomeToast } from '../../components/account/useOutcomeToast';
import { Avatar, Button, ButtonRow, Card, ConfirmDialog, ListRow } from '../../components/common';
import type { Practitioner } from '../../domain/entities';
import {
  useActivateMemberMutation,
  useDeactivateMemberMutation,
} from '../../store/queries/memberQueries';

export function JoinRequestCard({ practitioner }: { practitioner: Practitioner }): ReactNode {
  const { t } = useTranslation();
  const reportOutcome = useOutcomeToast();
  const [activateMember, approval] = useActivateMemberMutation();
  const [deactivateMember, refusal] = useDeactivateMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: practitionerId, displayName: name, email } = practitioner;

  async function approveRequest(): Promise<void> {
    const message = t('members.request.approved', { name });
    await reportOutcome(activateMember({ practitionerId }), message);
    setIsConfirming(false);
  }

  function declineRequest(): Promise<void> {
    return reportOutcome(deactivateMember({ practitionerId }), t('members.request.declined'));
  }

  return (
    <Card title={t('members.request.title')}>
      <ListRow title={name} subtitle={email} leading={<Avatar name={name} size={40} />} />
      <ButtonRow>
        <Button
          label={t('members.request.decline')}
          accessibilityLabel={`${t('members.request.decline')}, ${name}`}
          variant="secondary"
          isLoading={refusal.isLoading}
          onPress={declineRequest}
        />
        <Button
          label={t('members.request.approve')}
          accessibilityLabel={`${t('members.request.approve')}, ${name}`}
          isDisabled={refusal.isLoading}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title={t('members.request.confirmTitle', { name })}
          message={t('members.request.confirmMessage', { email })}
          confirmLabel={t('members.request.confirm')}
          isLoading={approval.isLoading}
          onConfirm={approveRequest}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
