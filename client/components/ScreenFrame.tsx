import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/i18n/localizerContext';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useTapGuard } from './tapGuard';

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
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <LinearGradient
        colors={[palette.header, palette.headerEnd]}
        style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
      >
        <View style={styles.buttonSlot}>{onBack && <BackButton onPress={onBack} />}</View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="header"
            color="onGreen"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            style={styles.title}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="cellCaption" color="onHeaderSecondary" isCentered numberOfLines={1}>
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

/** It mounts and unmounts with a screen that opens over another one. */
function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocalizer();
  useTapGuard();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      appearance="header"
      onPress={onPress}
    />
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
  // A Latin name in the Arabic layout is shortened at its own end.
  title: { writingDirection: 'auto' },
  titles: { flex: 1, justifyContent: 'center', minHeight: 48, paddingHorizontal: SPACING.xs },
});
