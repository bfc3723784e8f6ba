import type { ReactNode } from 'react';

import { PinnedNotice } from '@/components/PinnedNotice';
import { useStorageNotice } from '@/hooks/useStorageNotice';

/** Concerns every screen, so it is above the tab bar. */
export function StorageNotice(): ReactNode {
  return <PinnedNotice notice={useStorageNotice()} />;
}
