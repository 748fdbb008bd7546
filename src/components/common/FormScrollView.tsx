import { createContext, type ReactNode, type RefObject, useRef } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type TextInput,
  View,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../styles/tokens';

/** Leaves room for the hint or error under the input. */
const BOTTOM_MARGIN = spacing.xxl;

/** The input that was focused last in the nearest `FormScrollView`. */
export const FocusedInputContext = createContext<RefObject<TextInput | null> | null>(null);

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps the focused input visible when the keyboard shrinks the view, which iOS leaves to the app.
 * Its controls take the first tap while the keyboard is open.
 */
export function FormScrollView({ contentStyle, children }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(viewportHeight: number): void {
    const input = focusedInputRef.current;
    if (!contentRef.current || !input?.isFocused()) {
      return;
    }
    input.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const minimumOffset = Math.min(top, top + height + BOTTOM_MARGIN - viewportHeight);
      if (minimumOffset > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y: minimumOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={event => revealFocusedInput(event.nativeEvent.layout.height)}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedInputContext value={focusedInputRef}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
