import { createContext, use } from 'react';

import type { Direction } from '@/lib/languages';

import type { Localizer } from './createLocalizer';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Differs from the language's direction between a language change and the restart. */
export const LayoutDirectionContext = createContext<Direction>('ltr');

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer requires a LocalizerContext provider');
  return localizer;
}

export function useLayoutDirection(): Direction {
  return use(LayoutDirectionContext);
}
