import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { formatDialNumber } from '@/lib/formatDialNumber';
import type { Link, LinkOpener } from '@/services/LinkOpener';

import { attemptHandoff } from './attemptHandoff';

const MAPS_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';

async function openDialer(phoneNumber: string): Promise<void> {
  const url = `tel:${formatDialNumber(phoneNumber)}`;
  try {
    await openURL(url);
  } catch (error) {
    // iOS also rejects when the member cancels its call prompt. app.json declares the tel scheme,
    // so canOpenURL distinguishes that from a device without a dialer.
    const isCancelled = Platform.OS === 'ios' && (await canOpenURL(url));
    if (!isCancelled) throw error;
  }
}

// canOpenURL is false for an undeclared scheme, so each link is opened and a rejection is handled.
async function openSystemHandler({ kind, value }: Link): Promise<unknown> {
  switch (kind) {
    case 'webPage':
      return openBrowserAsync(value).catch(() => openURL(value));
    case 'messaging':
      return openURL(value);
    case 'phone':
      return openDialer(value);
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
