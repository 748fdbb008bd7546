import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useTheme } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsTwoPane } from './TwoPaneLayout';

const DISPLAY_DURATION_MS = 6000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 84;
/** Clears both at once, since a detail pane's footer is above the tab bar. */
const TWO_PANE_BOTTOM_OFFSET = 148;

export interface ToastOptions {
  message: string;
  /** Adds an Undo button. A rejection is shown as an error toast. */
  onUndo?(): Promise<unknown> | void;
}

interface ToastContent extends ToastOptions {
  isError?: boolean;
}

interface Toasts {
  showToast(options: ToastOptions): void;
  /** Shows the user's words for `error`. In a sheet, use a `Notice`: toasts wait until it closes. */
  showError(error: unknown): void;
  /** Holds toasts back until the returned function is called. */
  pauseToasts(): () => void;
}

const ToastContext = createContext<Toasts | null>(null);

/** The height of the toast on screen, or 0. */
export const ToastHeightContext = createContext(0);

export function useToast(): Toasts {
  const toasts = useContext(ToastContext);
  if (!toasts) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return toasts;
}

/** Holds toasts back while the caller is mounted, since one would expire unseen under a modal. */
export function usePauseToasts(): void {
  const toasts = useContext(ToastContext);
  useEffect(() => toasts?.pauseToasts(), [toasts]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [latestToast, setToast] = useState<ToastContent | null>(null);
  const [pauseCount, setPauseCount] = useState(0);
  const [toastHeight, setToastHeight] = useState(0);
  const toast = pauseCount === 0 ? latestToast : null;
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: setToast,
      showError: error => setToast({ message: getErrorMessage(error), isError: true }),
      pauseToasts() {
        setPauseCount(count => count + 1);
        return () => setPauseCount(count => count - 1);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  async function undoAction(): Promise<void> {
    setToast(null);
    try {
      await toast?.onUndo?.();
    } catch (error) {
      toasts.showError(error);
    }
  }

  return (
    <ToastContext value={toasts}>
      <ToastHeightContext value={toast ? toastHeight : 0}>{children}</ToastHeightContext>
      {toast && (
        <Toast
          toast={toast}
          onUndo={undoAction}
          onDismiss={() => setToast(null)}
          onMeasure={setToastHeight}
        />
      )}
    </ToastContext>
  );
}

interface ToastProps {
  toast: ToastContent;
  onUndo(): void;
  onDismiss(): void;
  onMeasure(height: number): void;
}

function Toast({ toast, onUndo, onDismiss, onMeasure }: ToastProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const offset = useIsTwoPane() ? TWO_PANE_BOTTOM_OFFSET : BOTTOM_OFFSET;
  return (
    <View style={[styles.layer, { bottom: bottom + offset }]}>
      <View
        role="status"
        testID="toast"
        onLayout={event => onMeasure(event.nativeEvent.layout.height)}
        style={[
          styles.toast,
          { backgroundColor: toast.isError ? colors.danger : colors.inverseSurface },
        ]}
      >
        {/* A screen reader has announced the message, and the toast hides nothing from it. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.message}>
          <AppText variant="bodyMedium" color={toast.isError ? 'onPrimary' : 'onInverseSurface'}>
            {toast.message}
          </AppText>
        </Pressable>
        {toast.onUndo && (
          <Touchable onPress={onUndo} style={styles.undo}>
            <AppText variant="bodyStrong" color="inversePrimary">
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  toast: {
    ...shadows.floating,
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    maxWidth: sizes.maxDialogWidth,
    width: '100%',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  undo: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
});
