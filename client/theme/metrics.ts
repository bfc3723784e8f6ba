export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  box: 8,
  tile: 12,
  row: 14,
  group: 16,
  statistic: 18,
  card: 20,
  event: 22,
  header: 26,
  sheet: 28,
  round: 999,
} as const;

export const SCREEN_GUTTER = SPACING.lg;
export const MIN_TARGET_SIZE = 44;

/** For the compass and hh:mm:ss, which are not mirrored in Arabic. */
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;
