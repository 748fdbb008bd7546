import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcomeToast } from '../../components/account/useOutcomeToast';
import { ConfirmDialog } from '../../components/common';
import { useMembership } from '../../store/hooks';
import { type MemberSummary, useUpdateMemberMutation } from '../../store/queries/memberQueries';
import { type Access, AccessCard } from './AccessCard';

/** Saves each change of a member's access at once. */
export function MemberAccess({ member: { practitioner } }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const reportOutcome = useOutcomeToast();
  const isSelf = useMembership().practitioner.id === practitioner.id;
  const [updateMember, { isLoading }] = useUpdateMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function saveAccess(fields: Partial<Access>): Promise<void> {
    setIsConfirming(false);
    const request = updateMember({ practitionerId: practitioner.id, ...fields });
    return reportOutcome(request, t('members.access.saved'));
  }

  return (
    <>
      <AccessCard
        access={practitioner}
        isDisabled={isLoading}
        onChange={fields =>
          isSelf && fields.canPlan === false ? setIsConfirming(true) : saveAccess(fields)
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('members.access.resignTitle')}
          message={t('members.access.resignMessage')}
          confirmLabel={t('members.access.resign')}
          isDestructive
          onConfirm={() => saveAccess({ canPlan: false })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
