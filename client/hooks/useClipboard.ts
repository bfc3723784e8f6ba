import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalizer } from '@/i18n/localizerContext';

import { useRuntime } from './useRuntime';

interface ClipboardControls {
  /** The text that was last copied successfully. */
  copiedText: string | null;
  copyText: (text: string) => Promise<void>;
}

export function useClipboard(): ClipboardControls {
  const { linkOpener, haptics } = useRuntime().services;
  const { t } = useLocalizer();
  const [copiedText, setCopiedText] = useState<string | null>(null);

  async function copyText(text: string): Promise<void> {
    const { status } = await linkOpener.copyText(text);
    if (status === 'failed') return;
    setCopiedText(text);
    haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
  }

  return { copiedText, copyText };
}
