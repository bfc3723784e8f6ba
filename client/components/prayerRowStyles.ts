import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';

/** The shape that the rows of Today and of the tracker share. */
export const prayerRowStyles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  // With a large system font the time wraps below the name.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
