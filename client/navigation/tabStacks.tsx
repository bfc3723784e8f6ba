import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { EventListScreen } from '@/screens/events/EventListScreen';
import { AppInfoScreen } from '@/screens/more/AppInfoScreen';
import { MoreTabScreen } from '@/screens/more/MoreTabScreen';
import { LocalTimesScreen } from '@/screens/qibla/LocalTimesScreen';
import { QiblaFinderScreen } from '@/screens/qibla/QiblaFinderScreen';
import { ReminderPauseScreen } from '@/screens/reminders/ReminderPauseScreen';
import { ReminderSettingsScreen } from '@/screens/reminders/ReminderSettingsScreen';
import { MonthTableScreen } from '@/screens/today/monthTable/MonthTableScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { TrackerDayScreen } from '@/screens/tracker/TrackerDayScreen';
import { TrackerScreen } from '@/screens/tracker/TrackerScreen';
import { TrackerYearScreen } from '@/screens/tracker/year/TrackerYearScreen';

import type { ScreenRoutes } from './routes';

// getComponent defers the evaluation of a screen's modules until the screen opens.
const Stack = createNativeStackNavigator<ScreenRoutes>();

function TabStack({ children }: { children: ReactNode }): ReactNode {
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>{children}</Stack.Navigator>
  );
}

export function TodayTab(): ReactNode {
  return (
    <TabStack>
      <Stack.Screen name="Today" getComponent={() => TodayScreen} />
      <Stack.Screen name="MonthTable" getComponent={() => MonthTableScreen} />
      <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
      <Stack.Screen name="LocalTimes" getComponent={() => LocalTimesScreen} />
      <Stack.Screen name="ReminderPause" getComponent={() => ReminderPauseScreen} />
    </TabStack>
  );
}

export function TrackerTab(): ReactNode {
  return (
    <TabStack>
      <Stack.Screen name="Tracker" getComponent={() => TrackerScreen} />
      <Stack.Screen name="TrackerDay" getComponent={() => TrackerDayScreen} />
      <Stack.Screen name="TrackerYear" getComponent={() => TrackerYearScreen} />
    </TabStack>
  );
}

export function QiblaTab(): ReactNode {
  return (
    <TabStack>
      <Stack.Screen name="Qibla" getComponent={() => QiblaFinderScreen} />
      <Stack.Screen name="LocalTimes" getComponent={() => LocalTimesScreen} />
      <Stack.Screen name="ReminderPause" getComponent={() => ReminderPauseScreen} />
    </TabStack>
  );
}

export function EventsTab(): ReactNode {
  return (
    <TabStack>
      <Stack.Screen name="EventList" getComponent={() => EventListScreen} />
      <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
    </TabStack>
  );
}

export function MoreTab(): ReactNode {
  return (
    <TabStack>
      <Stack.Screen name="More" getComponent={() => MoreTabScreen} />
      <Stack.Screen name="ReminderSettings" getComponent={() => ReminderSettingsScreen} />
      <Stack.Screen name="ReminderPause" getComponent={() => ReminderPauseScreen} />
      <Stack.Screen name="AppInfo" getComponent={() => AppInfoScreen} />
    </TabStack>
  );
}
