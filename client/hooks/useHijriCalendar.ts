import { useStore } from 'zustand';

import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';

import { useRuntime } from './useRuntime';

export function useHijriCalendar(): HijriCalendar {
  const { config, stores } = useRuntime();
  const hijriAdjust = useStore(stores.preferences, ({ data }) => data.hijriAdjust);
  return { monthStartOverrides: config.monthStartOverrides, hijriAdjust };
}
