import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

interface Props {
  gap?: number;
  children: ReactNode;
}

export function ScrollContent({ gap = SPACING.md, children }: Props): ReactNode {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
