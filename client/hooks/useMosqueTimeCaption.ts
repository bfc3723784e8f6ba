import { useLocalizer } from '@/i18n/localizerContext';

import { useIsAway } from './useIsAway';
import { useRuntime } from './useRuntime';

/** Returns null unless the member is away. Renders the calling component every minute. */
export function useMosqueTimeCaption(): string | null {
  const { city } = useRuntime().config;
  const { t, isolateText } = useLocalizer();
  return useIsAway() ? t('today.mosqueLocalTime', { city: isolateText(city) }) : null;
}
