import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Surface } from './Surface';

interface Props {
  icon: IconName | 'spinner';
  title: string;
  message?: string;
  /** The buttons below the message. */
  children?: ReactNode;
}

/** A loading, empty or error state. */
export function StatusMessage({ icon, title, message, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Surface style={styles.card}>
      <View style={styles.summary}>
        {icon === 'spinner' ? (
          <ActivityIndicator aria-label={title} size="large" color={palette.green} />
        ) : (
          <IconTile icon={icon} size={64} isRound />
        )}
        <AppText role="heading" variant="subtitle" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.xxl },
  summary: { alignItems: 'center', gap: SPACING.sm },
});
