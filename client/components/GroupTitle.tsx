import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

interface Props {
  title: string;
}

export function GroupTitle({ title }: Props): ReactNode {
  return (
    <AppText role="heading" variant="section" color="green" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACING.xs },
});
