import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { ScreenFrame } from '@/components/ScreenFrame';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useRuntime } from '@/hooks/useRuntime';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { getBrowsableRange } from '@/lib/time/getBrowsableRange';
import { getMonthRange, type IsoDate } from '@/lib/time/isoDate';
import { MonthAndYearChoice } from '@/screens/today/datePicker/MonthAndYearChoice';
import { MonthStepper } from '@/screens/today/datePicker/MonthStepper';
import { SPACING } from '@/theme/metrics';

import { MonthTable } from './MonthTable';

export function MonthTableScreen({ route }: StaticScreenProps<{ date: IsoDate }>): ReactNode {
  const navigation = useNavigation();
  const { config } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const { today } = usePrayerPeriod();
  const [month, setMonth] = useState(() => getMonthRange(route.params.date));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const monthSelection = { month, browsableRange: getBrowsableRange(today), onChange: setMonth };

  function openDay(date: IsoDate): void {
    navigation.navigate('Today', { date, selectedOn: today }, { pop: true });
  }

  return (
    <ScreenFrame
      title={t('month.title')}
      subtitle={isolateText(joinLabel([config.name, config.city]))}
      onBack={navigation.goBack}
    >
      <View style={styles.content}>
        <MonthStepper {...monthSelection} onPressTitle={() => setIsChoosingMonth(true)} />
        <MonthTable key={month.first} month={month} today={today} onSelect={openDay} />
      </View>
      {isChoosingMonth && (
        <BottomSheet title={t('month.choose')} onClose={() => setIsChoosingMonth(false)}>
          <MonthAndYearChoice {...monthSelection} onDone={() => setIsChoosingMonth(false)} />
        </BottomSheet>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // Half the usual gutter, so that seven columns fit 320 points.
  content: { flex: 1, gap: SPACING.sm, padding: SPACING.sm },
});
