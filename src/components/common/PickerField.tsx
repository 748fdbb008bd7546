import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  /** The current value as text, or undefined while there is none. */
  text: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  trailingIcon?: IconDefinition;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field that shows its value and opens a picker. Its accessible name is "label, value". */
export function PickerField({
  text,
  placeholder,
  leading,
  trailingIcon,
  isDisabled,
  onPress,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(Boolean(fieldProps.error));
  const shownText = text ?? placeholder ?? t('common.select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${shownText}`}
        isDisabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={boxStyle}
      >
        {leading}
        <AppText color={text === undefined ? 'textMuted' : 'text'} style={styles.text}>
          {shownText}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color="textMuted" size={16} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, fontSize: 16, lineHeight: 22, paddingVertical: spacing.sm },
});
