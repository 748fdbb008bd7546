import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import { useTheme } from '../../styles/theme';
import type { IconDefinition } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  description?: string;
  icon?: IconDefinition;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  isOn,
  onChange,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    // The row extends the switch's touch target. Screen readers operate the switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        trailing={
          <Switch
            aria-label={label}
            value={isOn}
            disabled={isDisabled}
            onValueChange={onChange}
            thumbColor={colors.onHeader}
            trackColor={{ false: colors.outline, true: colors.accent }}
          />
        }
      />
    </Pressable>
  );
}
