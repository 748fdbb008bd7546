import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { fonts, sizes, spacing } from '../../styles/tokens';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a box, for fields to wrap. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      {...inputProps}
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
