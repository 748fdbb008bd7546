import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  /** Defaults to `isDisabled`. Pass false to keep a disabled control's explanation legible. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role by default, with pressed and disabled feedback. */
export function Touchable({
  isDisabled = false,
  isDimmed = isDisabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.45 },
});
