import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/i18n/localizerContext';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SwipeArea } from './SwipeArea';
import { TapGuardOverlay, useTapGuard } from './tapGuard';

/** Every open sheet closes when this value changes. */
export const SheetCloseSignalContext = createContext<unknown>(null);

interface Props {
  title: string;
  /** Called for the close button, a swipe down, a tap on the scrim and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** The sheet is open while it is mounted. It fades in, which also suits reduced motion. */
export function BottomSheet({ title, onClose, children }: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useLocalizer();
  const closeSignal = use(SheetCloseSignalContext);
  const [initialSignal] = useState(closeSignal);
  const handleCloseSignal = useEffectEvent(onClose);

  useTapGuard(title);
  useEffect(() => {
    if (closeSignal !== initialSignal) handleCloseSignal();
  }, [closeSignal, initialSignal]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          { backgroundColor: palette.scrim, paddingTop: insets.top + SPACING.xxl },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          style={[styles.sheet, { backgroundColor: palette.surface }]}
          onAccessibilityEscape={onClose}
        >
          <SwipeArea axis="y" onSwipe={(distance) => distance > 0 && onClose()}>
            <View style={[styles.handle, { backgroundColor: palette.divider }]} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" isCentered style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                appearance="quiet"
                onPress={onClose}
              />
            </View>
          </SwipeArea>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {children}
          </ScrollView>
        </View>
        <TapGuardOverlay />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.md,
    borderRadius: RADIUS.round,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.md + MIN_TARGET_SIZE,
    paddingEnd: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});
