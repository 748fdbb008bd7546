import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { type ReactNode, useState } from 'react';
import type { FieldProps } from './Field';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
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
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
