import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { Icon, type IconDefinition } from './Icon';

export interface TextFieldProps extends FieldProps, BareTextInputProps {
  icon?: IconDefinition;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={boxStyle}>
        {icon && <Icon icon={icon} />}
        <BareTextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing ? <View style={{ marginRight: -spacing.md }}>{trailing}</View> : null}
      </View>
    </Field>
  );
}
