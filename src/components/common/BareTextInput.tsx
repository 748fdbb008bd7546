import {
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { fonts, MAX_FONT_SCALE, sizes, spacing } from '../../styles/tokens';
import { FocusedInputContext } from './FormScrollView';
import { IsWindowShownContext } from './Overlay';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a box, for fields to wrap. */
export function BareTextInput({
  ref,
  autoFocus,
  onFocus,
  style,
  ...inputProps
}: BareTextInputProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const focusedInputRef = useContext(FocusedInputContext);
  const isWindowShown = useContext(IsWindowShownContext);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // In a modal, Android's own autoFocus runs before the window can open the keyboard.
  useEffect(() => {
    if (autoFocus && isWindowShown) {
      inputRef.current?.focus();
    }
  }, [autoFocus, isWindowShown]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && isWindowShown}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      {...inputProps}
      onFocus={event => {
        if (focusedInputRef) {
          focusedInputRef.current = inputRef.current;
        }
        onFocus?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  multiline: {
    lineHeight: 22,
    maxHeight: 200,
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
