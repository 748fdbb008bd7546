import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './option';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  onClose(): void;
}

/** Closes as soon as an option is chosen. Render it only while it is open. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={option.value === value ? <Icon icon={faCheck} /> : null}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
