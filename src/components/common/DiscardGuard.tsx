import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, type ConfirmPrompt } from './ConfirmDialog';

export function useDiscardPrompt(): ConfirmPrompt {
  const { t } = useTranslation();
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Call this after a successful save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the screen is left by any route: header, gesture or Android's back button. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const prompt = useDiscardPrompt();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardDialog: blockedAction && (
      <ConfirmDialog
        {...prompt}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
