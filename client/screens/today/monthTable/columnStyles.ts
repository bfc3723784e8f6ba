import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

// Each flex value is the column's width in points on a screen of 320. It holds the column's widest
// word or time in any language at the largest font scale.
export const columnStyles = StyleSheet.create({
  date: { flex: 52, marginStart: SPACING.xs },
  fajr: { flex: 47 },
  sunrise: { flex: 42 },
  dhuhr: { flex: 39 },
  asr: { flex: 40 },
  maghrib: { flex: 47 },
  isha: { flex: 41 },
});
