import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type SheetAction, Touchable } from '../../components/common';
import { sizes, spacing } from '../../styles/tokens';

export function Toolbar({ tools }: { tools: readonly SheetAction[] }): ReactNode {
  return (
    <View style={styles.toolbar}>
      {tools.map(({ label, icon, isDestructive, isDisabled, onPress }) => (
        <Touchable key={label} isDisabled={isDisabled} onPress={onPress} style={styles.tool}>
          <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />
          <AppText variant="captionStrong" color={isDestructive ? 'danger' : 'text'} isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
