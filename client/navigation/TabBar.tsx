import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { useLocalizer } from '@/i18n/localizerContext';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { TabName } from './routes';

const TAB_ICONS: Record<TabName, IconName> = {
  today: 'moon-outline',
  tracker: 'checkmark-circle-outline',
  qibla: 'compass-outline',
  events: 'calendar-outline',
  more: 'ellipsis-horizontal',
};

// iOS has no accessibility trait for "tab", so VoiceOver would announce no role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();

  function selectTab(routeKey: string, tabName: TabName): void {
    // On this event the tab that is already selected returns to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(tabName);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: palette.tabBar, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, routeIndex) => {
        const tabName = route.name as TabName;
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'gold' : 'inactiveTab';
        return (
          <TapTarget
            key={route.key}
            role={TAB_ROLE}
            aria-label={t(`tabs.${tabName}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(route.key, tabName)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[tabName]} color={color} />
            <AppText variant="tab" color={color}>
              {t(`tabs.${tabName}`)}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
