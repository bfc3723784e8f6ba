import type { Page } from '@playwright/test';

import { createTranslator } from '@/i18n/createTranslator';
import type { Language } from '@/lib/languages';

import appJson from '../../app.json';

/** Opens a fresh install for the sample mosque, whatever config/ holds, and confirms the language sheet. */
export async function openPreview(page: Page, language: Language = 'en', parameters = {}) {
  const query = new URLSearchParams({
    mosque: 'sample',
    deviceLanguage: language,
    now: '2027-01-07T13:00:00+01:00',
    heading: '90',
    ...parameters,
  });
  await page.goto(`/?${query}`);
  await page
    .getByRole('button', {
      name: createTranslator(language, appJson.expo.name)('common.continue'),
      exact: true,
    })
    .click();
}
