import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  isDisabled?: boolean;
  trailing?: ReactNode;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  isDisabled,
  trailing,
}: Props): ReactNode {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={label}
      subtitle={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      leading={
        <View style={[styles.box, boxColors]}>
          {isChecked && <Icon icon={faCheck} color="onPrimary" size={14} />}
        </View>
      }
      trailing={trailing ?? null}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: radii.chip,
    borderWidth: 2,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
});
