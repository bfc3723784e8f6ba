import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { Link, LinkOpener } from '@/services/LinkOpener';

import { attemptHandoff } from './attemptHandoff';

const MAPS_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';

// canOpenURL gives false negatives, so each link is opened and the rejection is handled.
async function openSystemHandler({ kind, value }: Link): Promise<unknown> {
  switch (kind) {
    case 'webPage':
      return openBrowserAsync(value).catch(() => openURL(value));
    case 'messaging':
      return openURL(value);
    case 'phone':
      // In "+49 (0) 30 …" the trunk prefix is not dialled.
      return openURL(`tel:${value.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
    case 'email':
      return openURL(`mailto:${value}`);
    case 'maps':
      return openURL(`${MAPS_URL}?q=${encodeURIComponent(value)}`);
  }
}

export const deviceLinkOpener: LinkOpener = {
  openLink: (link) => attemptHandoff(openSystemHandler(link)),
  openSystemSettings: () => attemptHandoff(openSettings()),
  copyText: (text) => attemptHandoff(setStringAsync(text)),
};
