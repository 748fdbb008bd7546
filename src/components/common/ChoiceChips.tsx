import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './option';

interface ChipGroupProps<Value extends string | number> extends FieldProps {
  options: readonly Option<Value>[];
  /** Further `Chip`s after the options, such as "Other". */
  children?: ReactNode;
}

interface ChoiceChipsProps<Value extends string | number> extends ChipGroupProps<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  children,
  ...fieldProps
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

interface MultiChoiceChipsProps<Value extends string | number> extends ChipGroupProps<Value> {
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiChoiceChips<Value extends string | number>({
  options,
  values,
  onChange,
  children,
  ...fieldProps
}: MultiChoiceChipsProps<Value>): ReactNode {
  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter(other => other !== value) : [...values, value]);
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
