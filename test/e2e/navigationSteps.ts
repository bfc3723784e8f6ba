import type { Locator, Page } from '@playwright/test';

import { createTranslator } from '@/i18n/createTranslator';
import type { Language } from '@/lib/languages';

import appJson from '../../app.json';

export interface NavigationStep {
  /** What the click opens. It is absent for a step that only navigates. */
  screenName?: string;
  control: Locator;
}

/** Returns the clicks that lead from Today through every screen and sheet. */
export function listNavigationSteps(page: Page, language: Language): NavigationStep[] {
  const t = createTranslator(language, appJson.expo.name);
  const findControl = (role: Parameters<Page['getByRole']>[0], name: string) =>
    page.getByRole(role, { name }).last();
  const findButton = (name: string) => findControl('button', name);
  const closeStep = { control: findButton(t('common.close')) };
  const backStep = { control: page.getByRole('button', { name: t('common.back'), exact: true }) };
  const createSheetSteps = (screenName: string, buttonName: string) => [
    { screenName, control: findButton(buttonName) },
    closeStep,
  ];

  return [
    { screenName: 'Today with a bell on', control: page.getByRole('switch').first() },
    { screenName: 'date picker', control: findButton(t('today.chooseDate')) },
    { screenName: 'month and year choice', control: findButton(t('month.choose')) },
    { control: findButton(t('month.choose')) },
    { screenName: 'another day', control: findButton(t('holidays.ramadanStart.name')) },
    { screenName: 'month table', control: findButton(t('month.title')) },
    { screenName: 'Tracker', control: findControl('tab', t('tabs.tracker')) },
    { screenName: 'Tracker after an entry', control: findControl('checkbox', t('prayers.fajr')) },
    { screenName: 'tracker year', control: findButton(t('tracker.year.title')) },
    { screenName: 'excused range', control: findButton(t('tracker.range.title')) },
    backStep,
    { screenName: 'tracker day', control: page.getByRole('button').last() },
    { screenName: 'Qibla', control: findControl('tab', t('tabs.qibla')) },
    { screenName: 'place search', control: findButton(t('location.change')) },
    { screenName: 'Events', control: findControl('tab', t('tabs.events')) },
    { screenName: 'event detail', control: page.getByRole('button').nth(2) },
    { screenName: 'More', control: findControl('tab', t('tabs.more')) },
    ...createSheetSteps('contact sheet', t('more.contact')),
    ...createSheetSteps('bank transfer sheet', t('bank.title')),
    ...createSheetSteps('lead time sheet', t('reminders.leadTime')),
    ...createSheetSteps('Juma lead time sheet', t('reminders.jumaLeadTime')),
    { screenName: 'reminder settings', control: findButton(t('reminders.moreSettings')) },
    { screenName: 'reminder pause', control: findButton(t('reminders.pause.title')) },
    ...createSheetSteps('resume date sheet', t('reminders.pause.untilDate')),
    { screenName: 'active pause', control: findButton(t('reminders.pause.oneWeek')) },
    backStep,
    backStep,
    ...createSheetSteps('backup sheet', t('backup.save')),
    ...createSheetSteps('delete sheet', t('backup.delete')),
    ...createSheetSteps('theme sheet', t('settings.theme')),
    ...createSheetSteps('Hijri adjustment sheet', t('settings.hijriAdjust')),
    { screenName: 'About', control: findButton(t('about.title')) },
    backStep,
    { screenName: 'language sheet', control: findButton(t('settings.language')) },
    {
      screenName: 'restart prompt',
      control: findControl('radio', language === 'ar' ? 'Deutsch' : 'العربية'),
    },
  ];
}
