import { z } from 'zod/v3';

import { type Language, LANGUAGES } from '@/lib/languages';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { createChoiceSchema, recoverValidEntries } from './storageFormat';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const HIJRI_ADJUSTMENTS = [-2, -1, 0, 1, 2] as const;

const schema = z.object({
  language: z.enum(LANGUAGES),
  isLanguageConfirmed: z.boolean(),
  theme: z.enum(THEME_CHOICES),
  hijriAdjust: createChoiceSchema(HIJRI_ADJUSTMENTS),
  clock24: z.boolean(),
  permissionAsked: z.boolean(),
});

export type Preferences = z.infer<typeof schema>;

export function createPreferencesStore(
  storage: KeyValueStorage,
  defaultLanguage: Language,
): PersistedStore<Preferences> {
  const defaultData: Preferences = {
    language: defaultLanguage,
    isLanguageConfirmed: false,
    theme: 'system',
    hijriAdjust: 0,
    clock24: true,
    permissionAsked: false,
  };
  return createPersistedStore(storage, {
    key: 'munara.preferences',
    migrations: [],
    schema,
    defaultData,
    recoverData: (data) => recoverValidEntries(schema, defaultData, data),
  });
}
