import { useState } from 'react';

import type { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/localizerContext';
import type { HandoffResult, Link } from '@/services/LinkOpener';

import { useClipboard } from './useClipboard';
import { useRuntime } from './useRuntime';

interface HandoffControls {
  /** "Could not open", with an offer to copy the value of the handoff that failed. */
  failureNotice: Notice | null;
  trackHandoff: (handoff: Promise<HandoffResult>, value: string) => Promise<void>;
  openLink: (link: Link) => Promise<void>;
}

/** A handoff passes a value to another app, such as the browser, the dialer or the calendar. */
export function useHandoff(): HandoffControls {
  const { linkOpener } = useRuntime().services;
  const { t, isolateText } = useLocalizer();
  const { findCopyResult, copyText } = useClipboard();
  const [failedValue, setFailedValue] = useState<string | null>(null);

  const trackHandoff: HandoffControls['trackHandoff'] = async (handoff, value) => {
    const { status } = await handoff;
    setFailedValue(status === 'failed' ? value : null);
  };

  function createFailureNotice(value: string): Notice {
    return {
      title: t('common.couldNotOpen'),
      message: isolateText(value),
      action: {
        label: findCopyResult(value)?.message ?? t('common.copy'),
        onPress: () => copyText(value),
      },
      onDismiss: () => setFailedValue(null),
    };
  }

  return {
    failureNotice: failedValue === null ? null : createFailureNotice(failedValue),
    trackHandoff,
    openLink: (link) => trackHandoff(linkOpener.openLink(link), link.value),
  };
}
