import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useLayoutDirection } from '@/i18n/localizerContext';
import { LanguageSheet } from '@/screens/more/LanguageSheet';
import { usePalette } from '@/theme/usePalette';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { EventsTab, MoreTab, QiblaTab, TodayTab, TrackerTab } from './tabStacks';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function AppNavigator(): ReactNode {
  const { requestedScreen, stores } = useRuntime();
  const { background } = usePalette();
  const layoutDirection = useLayoutDirection();
  const navigationRef = useNavigationContainerRef();
  const screen = useStore(requestedScreen);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(() => {
    const { data, isLoaded } = stores.preferences.getState();
    return isLoaded && !data.isLanguageConfirmed;
  });

  useEffect(() => {
    if (screen === null) return;
    navigationRef.navigate(screen === 'Today' ? 'today' : 'tracker', { screen, pop: true });
    requestedScreen.setState(null);
  }, [navigationRef, requestedScreen, screen]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={layoutDirection}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="today" component={TodayTab} />
        <Tabs.Screen name="tracker" component={TrackerTab} />
        <Tabs.Screen name="qibla" component={QiblaTab} />
        <Tabs.Screen name="events" component={EventsTab} />
        <Tabs.Screen name="more" component={MoreTab} />
      </Tabs.Navigator>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </NavigationContainer>
  );
}
