import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalizer } from '@/i18n/localizerContext';
import type { HandoffResult } from '@/services/LinkOpener';

import { useRuntime } from './useRuntime';

interface CopyResult extends HandoffResult {
  text: string;
  /** The localised text for status. */
  message: string;
}

interface ClipboardControls {
  /** Returns the result of the last copyText call if it was for text. */
  findCopyResult: (text: string) => CopyResult | null;
  copyText: (text: string) => Promise<void>;
}

export function useClipboard(): ClipboardControls {
  const { linkOpener, haptics } = useRuntime().services;
  const { t } = useLocalizer();
  const [lastResult, setLastResult] = useState<CopyResult | null>(null);

  async function copyText(text: string): Promise<void> {
    const { status } = await linkOpener.copyText(text);
    const message = t(status === 'done' ? 'common.copied' : 'clipboard.failed');
    setLastResult({ text, status, message });
    if (status === 'done') haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(message);
  }

  return { findCopyResult: (text) => (lastResult?.text === text ? lastResult : null), copyText };
}
