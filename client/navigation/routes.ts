import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CalendarEvent } from '@/lib/events/calendarEvent';
import type { IsoDate } from '@/lib/time/isoDate';

export type ScreenRoutes = {
  Today: { date?: IsoDate } | undefined;
  MonthTable: { date: IsoDate };
  Tracker: undefined;
  TrackerDay: { date: IsoDate };
  TrackerYear: { selectsRange: boolean } | undefined;
  Qibla: undefined;
  LocalTimes: undefined;
  EventList: undefined;
  EventDetail: { event: CalendarEvent };
  More: undefined;
  ReminderSettings: undefined;
  ReminderPause: undefined;
  AppInfo: undefined;
};

export type TabName = 'today' | 'tracker' | 'qibla' | 'events' | 'more';
export type TabRoutes = Record<TabName, NavigatorScreenParams<ScreenRoutes> | undefined>;

// Types useNavigation in the screens, which must not import this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenRoutes, TabRoutes {}
  }
}
