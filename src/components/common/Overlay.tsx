import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { LockCover } from './LockCover';
import { usePauseToasts } from './Toast';

/** False inside an `Overlay` until the platform has presented it. */
export const IsWindowShownContext = createContext(true);

/** Lets an ancestor count the overlays that are mounted below it. */
export const OverlayCountContext = createContext<(update: (count: number) => number) => void>(
  () => {},
);

export interface DismissalProps {
  /** Set it to false to dismiss the modal while it stays mounted, which `onDismiss` requires. */
  isVisible?: boolean;
  /** Called on iOS only, once the modal is gone. */
  onDismiss?(): void;
}

interface Props extends DismissalProps {
  label: string;
  /** Called for a press on the scrim and for Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A modal layer over a scrim, whose content stays clear of the keyboard. */
export function Overlay({
  label,
  isVisible = true,
  onDismiss,
  onRequestClose,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [isShown, setIsShown] = useState(false);
  const updateOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    updateOverlayCount(count => count + 1);
    return () => updateOverlayCount(count => count - 1);
  }, [updateOverlayCount]);
  usePauseToasts();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsShown(true)}
      onDismiss={onDismiss}
      onRequestClose={onRequestClose}
    >
      <LockCover>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { backgroundColor: colors.scrim }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onRequestClose}
            style={StyleSheet.absoluteFill}
          />
          <IsWindowShownContext value={isShown}>{children}</IsWindowShownContext>
        </KeyboardAvoidingView>
      </LockCover>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
