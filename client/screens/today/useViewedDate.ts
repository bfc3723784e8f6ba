import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBackgroundTimeout } from '@/hooks/useBackgroundTimeout';
import { useRuntime } from '@/hooks/useRuntime';
import { getBrowsableRange } from '@/lib/time/getBrowsableRange';
import { addDays, isInRange, type IsoDate } from '@/lib/time/isoDate';

interface ViewedDate {
  date: IsoDate;
  showDate: (date: IsoDate) => void;
  /** undefined at the start of the browsable range. */
  showPreviousDay: (() => void) | undefined;
  /** undefined at the end of the browsable range. */
  showNextDay: (() => void) | undefined;
}

const CLEAR_SELECTION = CommonActions.setParams({ date: undefined });

/**
 * selectedDate is a route parameter, so the month table can set it and a notification can clear
 * it. Without it the view follows the current date across midnight.
 */
export function useViewedDate(selectedDate: IsoDate | undefined, today: IsoDate): ViewedDate {
  const navigation = useNavigation();
  const { haptics } = useRuntime().services;
  const date = selectedDate ?? today;

  useBackgroundTimeout(() => navigation.dispatch(CLEAR_SELECTION));
  useEffect(() => {
    if (selectedDate === today) navigation.dispatch(CLEAR_SELECTION);
  }, [navigation, selectedDate, today]);

  function showDate(targetDate: IsoDate): void {
    haptics.playLightImpact();
    navigation.navigate('Today', { date: targetDate });
  }

  function createStep(dayCount: number): (() => void) | undefined {
    const targetDate = addDays(date, dayCount);
    return isInRange(targetDate, getBrowsableRange(today)) ? () => showDate(targetDate) : undefined;
  }

  return { date, showDate, showPreviousDay: createStep(-1), showNextDay: createStep(1) };
}
