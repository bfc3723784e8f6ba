import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/localizerContext';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { Notice } from './Notice';
import { Surface } from './Surface';
import { useTapGuard } from './tapGuard';
import { TextButton } from './TextButton';

export function NoticeBanner({ title, message, action, onDismiss }: Notice): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();

  useTapGuard();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Surface role="alert" style={[styles.banner, { borderColor: palette.gold }]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('common.close')}
            appearance="quiet"
            onPress={onDismiss}
          />
        )}
      </View>
      {action && <TextButton appearance="secondary" isCompact {...action} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderWidth: 1.5 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
});
