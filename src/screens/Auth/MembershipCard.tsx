import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faUserLock } from '@fortawesome/free-solid-svg-icons/faUserLock';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, useToast } from '../../components/common';
import type { Schemas } from '../../domain/entities';
import { useServices, useSyncState } from '../../store/hooks';
import { StepIntroduction } from './StepIntroduction';

const POLL_INTERVAL_MS = 10_000;

const MESSAGE_KEYS = {
  awaitingApproval: 'awaitingApproval',
  inactive: 'inactive',
  pushOnly: 'accessEnded',
  accessEnded: 'accessEnded',
} as const;

interface Props {
  status: Exclude<Schemas['MembershipStatus'], 'active'>;
  practiceName: string;
}

/** Says why the practice is closed to the user, and opens it as soon as that changes. */
export function MembershipCard({ status, practiceName }: Props): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { pendingCount } = useSyncState();
  const { showToast, showError } = useToast();
  const [isChecking, setIsChecking] = useState(false);
  const messageKey = MESSAGE_KEYS[status];

  useEffect(() => {
    // A failed poll is silent: the button reports its errors.
    const intervalId = setInterval(() => {
      session.refreshMembership().catch(() => {});
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [session]);

  async function checkMembership(): Promise<void> {
    setIsChecking(true);
    try {
      await session.refreshMembership();
      if (session.state.identity?.membership?.status === status) {
        showToast({ message: t('auth.membership.unchanged') });
      }
    } catch (error) {
      showError(error);
    }
    setIsChecking(false);
  }

  return (
    <Card>
      <StepIntroduction
        icon={status === 'awaitingApproval' ? faHourglassHalf : faUserLock}
        title={t(`auth.membership.${messageKey}.title`)}
        message={t(`auth.membership.${messageKey}.message`, { practiceName })}
      />
      {pendingCount > 0 && (
        <Notice tone="warning" message={t('auth.membership.pending', { count: pendingCount })} />
      )}
      <Button label={t('auth.membership.check')} isLoading={isChecking} onPress={checkMembership} />
    </Card>
  );
}
