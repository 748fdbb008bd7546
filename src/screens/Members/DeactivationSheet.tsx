import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, Button, ChoiceChips, Notice } from '../../components/common';
import { getErrorMessage } from '../../i18n/errorMessages';
import {
  type MemberSummary,
  useDeactivateMemberMutation,
  useHandOverMemberMutation,
} from '../../store/queries/memberQueries';

const NO_SUCCESSOR = 'none';

export type DeactivationType = 'deactivate' | 'cancelInvitation' | 'handOver';

interface Props {
  type: DeactivationType;
  member: MemberSummary;
  /** The members who can take over the visits. */
  colleagues: MemberSummary[];
  onDone(): void;
  onClose(): void;
}

/** Confirms the end of a member's access, and asks who takes over her upcoming visits. */
export function DeactivationSheet({ type, member, colleagues, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [deactivateMember, deactivation] = useDeactivateMemberMutation();
  const [handOverMember, handOver] = useHandOverMemberMutation();
  const { isLoading, error } = type === 'handOver' ? handOver : deactivation;
  const [choice, setChoice] = useState<string>();
  const [isChoiceMissing, setIsChoiceMissing] = useState(false);
  const { practitioner, upcomingVisitCount: count } = member;
  const options = colleagues.map(({ practitioner: { id, displayName } }) => ({
    value: id,
    label: displayName,
  }));
  if (type !== 'handOver') {
    options.push({ value: NO_SUCCESSOR, label: t('members.noSuccessor') });
  }

  async function sendRequest(successorId: string | undefined): Promise<{ error?: unknown }> {
    const practitionerId = practitioner.id;
    if (type !== 'handOver') {
      return deactivateMember({ practitionerId, successorId });
    }
    // A deactivation would end the grace period in which a locum sends her offline work.
    return successorId ? handOverMember({ practitionerId, successorId }) : {};
  }

  async function confirmDeactivation(): Promise<void> {
    if (count > 0 && !choice) {
      setIsChoiceMissing(true);
      return;
    }
    const result = await sendRequest(choice === NO_SUCCESSOR ? undefined : choice);
    if (!result.error) {
      onDone();
    }
  }

  return (
    <BottomSheet
      title={t(`members.${type}.title`, { name: practitioner.displayName })}
      onClose={onClose}
      footer={
        <Button
          label={t(`members.${type}.confirm`)}
          variant={type === 'handOver' ? 'primary' : 'danger'}
          isLoading={isLoading}
          onPress={confirmDeactivation}
        />
      }
    >
      <AppText color="textMuted">{t(`members.${type}.message`)}</AppText>
      {count > 0 && (
        <ChoiceChips
          label={t('members.successor', { count })}
          error={isChoiceMissing && !choice ? t('members.successorRequired') : undefined}
          options={options}
          value={choice}
          onChange={(value: string) => setChoice(value)}
        />
      )}
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
    </BottomSheet>
  );
}
