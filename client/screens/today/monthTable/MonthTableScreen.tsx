import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { getDefaultCalendarSystem } from '@/lib/hijri/calendarMonth';
import type { IsoDate } from '@/lib/time/isoDate';
import { formatMonthPage } from '@/print/formatMonthPage';
import { MonthAndYearChoice } from '@/screens/today/datePicker/MonthAndYearChoice';
import { MonthStepper } from '@/screens/today/datePicker/MonthStepper';
import { useMonthSelection } from '@/screens/today/datePicker/useMonthSelection';
import { SPACING } from '@/theme/metrics';

import { CalendarSystemSwitch } from './CalendarSystemSwitch';
import { MonthTable } from './MonthTable';
import { usePrinter } from './usePrinter';

const NARROW_SCREEN_WIDTH = 360;

export function MonthTableScreen({ route }: StaticScreenProps<{ date: IsoDate }>): ReactNode {
  const navigation = useNavigation();
  const { config } = useRuntime();
  const localizer = useLocalizer();
  const { t, isolateText, joinCaption } = localizer;
  const { today } = usePrayerPeriod();
  const calendar = useHijriCalendar();
  const [system, setSystem] = useState(() => getDefaultCalendarSystem(calendar, route.params.date));
  const selection = useMonthSelection(system, route.params.date, today);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const { failureNotice, printPage } = usePrinter();
  // Less than the usual gutter, so that seven columns fit 320 points.
  const gutter = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? SPACING.xs : SPACING.sm;

  function openDay(date: IsoDate): void {
    navigation.navigate('Today', { date }, { pop: true });
  }

  function printMonth(): void {
    void printPage(() => formatMonthPage({ localizer, config, calendar, month: selection.month }));
  }

  return (
    <ScreenFrame
      title={t('month.title')}
      // The city is first, so that a long name does not truncate it.
      subtitle={joinCaption([config.city, config.shortName].map(isolateText))}
      headerAction={
        <IconButton
          icon="print-outline"
          label={t('month.page.print')}
          appearance="header"
          onPress={printMonth}
        />
      }
      onBack={navigation.goBack}
    >
      <View style={{ flex: 1, gap: gutter, padding: gutter }}>
        <CalendarSystemSwitch selectedSystem={system} onSelect={setSystem} />
        <MonthStepper selection={selection} onPressTitle={() => setIsChoosingMonth(true)} />
        <MonthTable
          key={selection.month.first}
          selection={selection}
          today={today}
          onSelect={openDay}
          onPrint={printMonth}
        />
      </View>
      <PinnedNotice notice={failureNotice} />
      {isChoosingMonth && (
        <BottomSheet title={t('month.choose')} onClose={() => setIsChoosingMonth(false)}>
          <MonthAndYearChoice selection={selection} onDone={() => setIsChoosingMonth(false)} />
        </BottomSheet>
      )}
    </ScreenFrame>
  );
}
