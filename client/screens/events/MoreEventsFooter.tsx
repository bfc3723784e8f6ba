import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocalizer } from '@/i18n/localizerContext';
import { SPACING } from '@/theme/metrics';

export function MoreEventsFooter(): ReactNode {
  const { t } = useLocalizer();
  return (
    <View style={styles.footer}>
      <AppText variant="section" color="green" isCentered>
        {t('events.moreTitle')}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('events.moreMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.md },
});
