import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '@/hooks/useRuntime';
import { getBrowsableRange } from '@/lib/time/getBrowsableRange';
import { addDays, isInRange, type IsoDate } from '@/lib/time/isoDate';

export type DateSelection = {
  date: IsoDate;
  /** The selection expires when this is no longer the current date. */
  selectedOn: IsoDate;
};

interface ViewedDate {
  date: IsoDate;
  showDate: (date: IsoDate) => void;
  /** undefined at the start of the browsable range. */
  showPreviousDay: (() => void) | undefined;
  /** undefined at the end of the browsable range. */
  showNextDay: (() => void) | undefined;
}

/** The selection is a route parameter, so the month table and a notification can set it. */
export function useViewedDate(selection: DateSelection | undefined, today: IsoDate): ViewedDate {
  const navigation = useNavigation();
  const { haptics } = useRuntime().services;
  const date = selection?.selectedOn === today ? selection.date : today;

  function showDate(selectedDate: IsoDate): void {
    haptics.playLightImpact();
    navigation.navigate('Today', { date: selectedDate, selectedOn: today });
  }

  function createStep(dayCount: number): (() => void) | undefined {
    const targetDate = addDays(date, dayCount);
    return isInRange(targetDate, getBrowsableRange(today)) ? () => showDate(targetDate) : undefined;
  }

  return { date, showDate, showPreviousDay: createStep(-1), showNextDay: createStep(1) };
}
