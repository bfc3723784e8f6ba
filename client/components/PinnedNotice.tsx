import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { Notice } from './Notice';
import { NoticeBanner } from './NoticeBanner';

interface Props {
  notice: Notice | null;
}

/** A notice below a screen's content, so it is visible at any scroll position. */
export function PinnedNotice({ notice }: Props): ReactNode {
  const palette = usePalette();
  if (!notice) return null;
  return (
    <ScrollView
      style={[styles.container, { backgroundColor: palette.background }]}
      contentContainerStyle={styles.content}
    >
      <NoticeBanner {...notice} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
