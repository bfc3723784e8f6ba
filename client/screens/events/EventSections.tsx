import { type ReactNode, useState } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';

import { Caption } from '@/components/Caption';
import { GroupTitle } from '@/components/GroupTitle';
import { StatusMessage } from '@/components/StatusMessage';
import { useMosqueTimeCaption } from '@/hooks/useMosqueTimeCaption';
import { useRuntime } from '@/hooks/useRuntime';
import { useUpcomingEvents } from '@/hooks/useUpcomingEvents';
import { useLocalizer } from '@/i18n/localizerContext';
import { type EventCache, getTimeSpan, groupEventsByDate } from '@/lib/events/calendarEvent';
import { isCacheOutdated } from '@/lib/events/eventCache';
import { capitalizeFirstLetter } from '@/lib/text';
import { addDays, type IsoDate } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { EventListItem } from './EventListItem';
import { FeedStatusMessage } from './FeedStatusMessage';
import { LastUpdatedLine } from './LastUpdatedLine';
import { MoreEventsFooter } from './MoreEventsFooter';

interface Props {
  cache: EventCache;
}

export function EventSections({ cache }: Props): ReactNode {
  const { config, eventFeed } = useRuntime();
  const palette = usePalette();
  const { t, formatDate, joinCaption } = useLocalizer();
  const { events, now } = useUpcomingEvents();
  const mosqueTimeCaption = useMosqueTimeCaption();
  const [isPulling, setIsPulling] = useState(false);
  const isOutdated = isCacheOutdated(cache, now, config.timezone);
  const hasEvents = events.length > 0;
  const today = getZonedDate(now, config.timezone);
  const sections = [...groupEventsByDate(events, today, config.timezone)].map(([date, data]) => ({
    key: date,
    data,
  }));

  function formatHeading(date: IsoDate): string {
    const heading = joinCaption([
      date === today && t('common.today'),
      date === addDays(today, 1) && t('common.tomorrow'),
      formatDate(date, 'shortDate'),
    ]);
    return capitalizeFirstLetter(heading);
  }

  async function refreshOnPull(): Promise<void> {
    setIsPulling(true);
    await eventFeed.refreshEvents();
    setIsPulling(false);
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          onRefresh={refreshOnPull}
          tintColor={palette.green}
          colors={[palette.highlight]}
        />
      }
      renderSectionHeader={({ section }) => <GroupTitle title={formatHeading(section.key)} />}
      renderItem={({ item }) => (
        <EventListItem
          event={item}
          isInProgress={getTimeSpan(item, config.timezone).startMs <= now.getTime()}
        />
      )}
      ListHeaderComponent={
        <>
          <LastUpdatedLine
            fetchedAt={cache.fetchedAt}
            hasEvents={hasEvents}
            isOutdated={isOutdated}
          />
          <Caption text={mosqueTimeCaption} />
        </>
      }
      ListFooterComponent={cache.hasMoreEvents && hasEvents ? <MoreEventsFooter /> : undefined}
      ListEmptyComponent={
        isOutdated ? (
          <FeedStatusMessage cacheState="outdated" />
        ) : (
          <StatusMessage
            icon="calendar-outline"
            title={t('events.emptyTitle')}
            message={t('events.emptyMessage')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
