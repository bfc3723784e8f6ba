import { useRef, useState } from 'react';

import type { Notice } from '@/components/Notice';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { isWithinMaxAge, SECOND_MS } from '@/lib/time/durations';

// On Android printPage resolves before the dialog covers the button.
const MIN_REQUEST_INTERVAL_MS = SECOND_MS;

interface PrintControls {
  failureNotice: Notice | null;
  /** Ignores the second tap of a double tap, and any tap while the dialog is being prepared. */
  printPage: (formatPage: () => string) => Promise<void>;
}

export function usePrinter(): PrintControls {
  const { printer, clock } = useRuntime().services;
  const { t } = useLocalizer();
  const [hasFailed, setHasFailed] = useState(false);
  const isPendingRef = useRef(false);
  const requestedAtRef = useRef<string>(null);

  async function printPage(formatPage: () => string): Promise<void> {
    const now = clock.getNow();
    const isRepeatedTap =
      requestedAtRef.current !== null &&
      isWithinMaxAge(requestedAtRef.current, MIN_REQUEST_INTERVAL_MS, now);
    if (isRepeatedTap || isPendingRef.current) return;

    const page = formatPage();
    requestedAtRef.current = now.toISOString();
    isPendingRef.current = true;
    const { status } = await printer.printPage(page);
    isPendingRef.current = false;
    setHasFailed(status === 'failed');
  }

  const failureNotice = {
    title: t('month.page.failureTitle'),
    message: t('month.page.failureMessage'),
    onDismiss: () => setHasFailed(false),
  };
  return { failureNotice: hasFailed ? failureNotice : null, printPage };
}
