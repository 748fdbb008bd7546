import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'isDisabled'
> {
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  /** Replaces `icon`, for instance with an `Avatar`. */
  leading?: ReactNode;
  /** Defaults to a chevron in a pressable row; pass `null` for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Highlights the row whose detail is shown beside the list. */
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={faChevronRight} color="textMuted" size={14} />,
  isDestructive = false,
  isSelected = false,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { isDisabled } = touchableProps;
  const stateColor = isDisabled ? 'textMuted' : isDestructive && 'danger';
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={stateColor || 'primary'} size={20} />)}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={stateColor || 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      {...touchableProps}
      isDimmed={isDisabled && !subtitle}
      onPress={() => onPress()}
      style={[styles.row, isSelected && [styles.selected, { backgroundColor: colors.primaryFill }]]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: sizes.button },
  selected: {
    borderRadius: radii.control,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.sm + 2 },
});
