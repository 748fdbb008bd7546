import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/common';
import { useTheme } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';

const TABS = {
  Round: { icon: faRoute, labelKey: 'common.tabs.round' },
  Team: { icon: faUsers, labelKey: 'common.tabs.team' },
  Map: { icon: faMapLocationDot, labelKey: 'common.tabs.map' },
  Patients: { icon: faAddressBook, labelKey: 'common.tabs.patients' },
  Settings: { icon: faGear, labelKey: 'common.tabs.settings' },
} as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && { backgroundColor: colors.primaryFill }]}>
              <Icon icon={icon} color={color} size={22} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row', justifyContent: 'center' },
  tab: { alignItems: 'center', flex: 1, maxWidth: 140, paddingBottom: spacing.xs, paddingTop: 6 },
  icon: {
    borderRadius: radii.pill,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
