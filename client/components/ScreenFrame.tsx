import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/i18n/localizerContext';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The background and the green header of every screen. */
export function ScreenFrame({ title, subtitle, headerAction, onBack, children }: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useLocalizer();
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <LinearGradient
        colors={[palette.header, palette.headerEnd]}
        style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
      >
        <View style={styles.buttonSlot}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              appearance="header"
              onPress={onBack}
            />
          )}
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="onGreen" isCentered>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="onHeaderSecondary" isCentered>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.buttonSlot}>{headerAction}</View>
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  buttonSlot: { width: MIN_TARGET_SIZE },
  titles: { flex: 1, justifyContent: 'center', minHeight: 52, paddingHorizontal: SPACING.xs },
});
