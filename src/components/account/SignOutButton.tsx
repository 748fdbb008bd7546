import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useSyncState } from '../../store/hooks';
import { Button, ConfirmDialog, useToast } from '../common';

/** Asks first if work is unsent, or if the user could not sign in again for lack of a network. */
export function SignOutButton({ variant }: { variant: 'secondary' | 'text' }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { showError } = useToast();
  const { pendingCount, offlineSince } = useSyncState();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPendingChanges = pendingCount > 0;

  function signOut(): void {
    setIsConfirming(false);
    session.signOut().catch(showError);
  }

  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        icon={faRightFromBracket}
        variant={variant}
        onPress={hasPendingChanges || offlineSince ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={
            hasPendingChanges
              ? t('settings.signOut.pendingTitle', { count: pendingCount })
              : t('settings.signOut.offlineTitle')
          }
          message={t(`settings.signOut.${hasPendingChanges ? 'pending' : 'offline'}Message`)}
          confirmLabel={t('settings.signOut.confirm')}
          cancelLabel={t('settings.signOut.cancel')}
          isDestructive
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
