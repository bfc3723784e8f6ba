import { StyleSheet } from 'react-native';

// Each flex value is the column's width in points on a screen of 320. It holds the column's widest
// word or time in any language at the largest font scale.
export const columnStyles = StyleSheet.create({
  date: { flex: 50, marginStart: '1.5%' },
  fajr: { flex: 47 },
  sunrise: { flex: 42 },
  dhuhr: { flex: 39 },
  asr: { flex: 42 },
  maghrib: { flex: 47 },
  isha: { flex: 40 },
});
