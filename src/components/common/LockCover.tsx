import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

/** What covers the app while it is locked or in the background, and null the rest of the time. */
export const LockCoverContext = createContext<ReactNode>(null);

/**
 * Hides `children` behind the app lock without unmounting them, so that typed text survives.
 * A `Modal` is drawn above the root view, and so needs a cover of its own.
 */
export function LockCover({ children }: { children: ReactNode }): ReactNode {
  const cover = useContext(LockCoverContext);
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={cover !== null}
        collapsable={false}
        style={[styles.fill, cover !== null && styles.hidden]}
      >
        {children}
      </View>
      {cover !== null && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
