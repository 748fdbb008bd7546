import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './option';
import { PickerField } from './PickerField';

interface Props<Value extends string | number> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        trailingIcon={faChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={fieldProps.label}>
            {options.map(option => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={option.value === value ? <Icon icon={faCheck} /> : null}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
