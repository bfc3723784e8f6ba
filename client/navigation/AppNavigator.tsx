import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { SheetCloseSignalContext } from '@/components/BottomSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { useLayoutDirection } from '@/i18n/localizerContext';
import { LanguageSheet } from '@/screens/more/LanguageSheet';
import { usePalette } from '@/theme/usePalette';

import type { TabRoutes } from './routes';
import { StorageNotice } from './StorageNotice';
import { TabBar } from './TabBar';
import { EventsTab, MoreTab, QiblaTab, TodayTab, TrackerTab } from './tabStacks';

const Tabs = createBottomTabNavigator<TabRoutes>();

// Without params this also clears the selected date.
const CURRENT_DAY = { screen: 'Today', pop: true } as const;

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <StorageNotice />
      <TabBar {...props} />
    </>
  );
}

export function AppNavigator(): ReactNode {
  const { lastReminderResponse, stores } = useRuntime();
  const { background } = usePalette();
  const layoutDirection = useLayoutDirection();
  const navigationRef = useNavigationContainerRef();
  const reminderResponse = useStore(lastReminderResponse);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(() => {
    const { data, isLoaded } = stores.preferences.getState();
    return isLoaded && !data.isLanguageConfirmed;
  });

  useEffect(() => {
    if (reminderResponse?.action === 'prayed') {
      navigationRef.navigate('tracker', { screen: 'Tracker', pop: true });
    } else if (reminderResponse?.action === 'open') {
      navigationRef.navigate('today', { ...CURRENT_DAY });
    }
  }, [navigationRef, reminderResponse]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={layoutDirection}
      // Only the preview's browser reads this, and only this component can set it.
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <SheetCloseSignalContext value={reminderResponse}>
        <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
          <Tabs.Screen
            name="today"
            component={TodayTab}
            listeners={{
              tabPress(event) {
                event.preventDefault();
                navigationRef.navigate('today', { ...CURRENT_DAY });
              },
            }}
          />
          <Tabs.Screen name="tracker" component={TrackerTab} />
          <Tabs.Screen name="qibla" component={QiblaTab} />
          <Tabs.Screen name="events" component={EventsTab} />
          <Tabs.Screen name="more" component={MoreTab} />
        </Tabs.Navigator>
        {isLanguageSheetOpen && (
          <AfterFirstFrame>
            <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />
          </AfterFirstFrame>
        )}
      </SheetCloseSignalContext>
    </NavigationContainer>
  );
}
