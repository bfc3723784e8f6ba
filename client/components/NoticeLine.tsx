import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/localizerContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { Notice } from './Notice';
import { useTapGuard } from './tapGuard';
import { TapTarget } from './TapTarget';

/** A notice with the height of one row, for a state that lasts for days. */
export function NoticeLine({ title, message, action, onDismiss }: Notice): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  useTapGuard(title);
  return (
    <View style={[styles.line, { backgroundColor: palette.surface, borderColor: palette.gold }]}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="badge">{title}</AppText>
          <AppText variant="rowCaption" color="secondaryText">
            {message}
          </AppText>
        </View>
        {action && (
          <TapTarget
            role="button"
            aria-label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="compactLabel" color="green">
              {action.label}
            </AppText>
          </TapTarget>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label={t('common.close')} appearance="quiet" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.row, borderWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  texts: { maxWidth: '100%' },
  action: { justifyContent: 'center' },
});
