import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { SPACING } from '@/theme/metrics';

interface Props {
  fetchedAt: string;
  hasEvents: boolean;
  isOutdated: boolean;
}

export function LastUpdatedLine({ fetchedAt, hasEvents, isOutdated }: Props): ReactNode {
  const { eventFeed } = useRuntime();
  const { t, formatDateAndTime } = useLocalizer();
  const { isRefreshing, failure } = useStore(eventFeed.status);
  return (
    <View style={styles.line}>
      {failure && <Icon name="cloud-offline-outline" color="secondaryText" />}
      <View style={styles.texts}>
        {hasEvents && (failure !== null || isOutdated) && (
          <AppText variant="section">
            {t(isOutdated ? 'events.outdatedTitle' : 'events.staleTitle')}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {t('events.lastUpdated', { time: formatDateAndTime(new Date(fetchedAt)) })}
        </AppText>
      </View>
      <IconButton
        icon="refresh"
        label={t('events.refresh')}
        appearance="surface"
        onPress={isRefreshing ? undefined : eventFeed.refreshEvents}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  texts: { flex: 1 },
});
