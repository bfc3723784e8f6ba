import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Surface } from '@/components/Surface';
import { RADIUS, SPACING } from '@/theme/metrics';

interface Props {
  children: ReactNode;
}

/** The card has one height on every day, so the arrows below it stay under the member's finger. */
export function DayCard({ children }: Props): ReactNode {
  return <Surface style={styles.card}>{children}</Surface>;
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    minHeight: 170,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
