import { type ReactNode, useState } from 'react';

import { ChoiceItem } from '@/components/ChoiceItem';
import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { SwitchItem } from '@/components/SwitchItem';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredSettings } from '@/hooks/useStoredSettings';
import { useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { LANGUAGE_NAMES } from '@/lib/languages';
import { HIJRI_ADJUSTMENTS, THEME_CHOICES } from '@/stores/createPreferencesStore';

import { LanguageSheet } from './LanguageSheet';

export function PreferencesGroup(): ReactNode {
  const [preferences, changePreferences] = useStoredSettings(useRuntime().stores.preferences);
  const { t, formatHijriDate, formatSignedNumber } = useLocalizer();
  const calendar = useHijriCalendar();
  const { today } = usePrayerPeriod();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);

  // Each choice shows the date that it gives, so the member need not guess the sign's meaning.
  function formatAdjustment(hijriAdjust: number): string {
    const hijriDate = calculateHijriDate({ ...calendar, hijriAdjust }, today);
    return `${formatHijriDate(hijriDate, 'dayAndMonth')} (${formatSignedNumber(hijriAdjust)})`;
  }

  return (
    <>
      <ListGroup title={t('settings.title')}>
        <LinkItem
          icon="language-outline"
          label={t('settings.language')}
          subtitle={LANGUAGE_NAMES[preferences.language]}
          onPress={() => setIsLanguageOpen(true)}
        />
        <ChoiceItem
          icon="color-palette-outline"
          label={t('settings.theme')}
          values={THEME_CHOICES}
          selectedValue={preferences.theme}
          formatValue={(theme) => t(`settings.themes.${theme}`)}
          onSelect={(theme) => changePreferences({ theme })}
        />
        <ChoiceItem
          icon="moon-outline"
          label={t('settings.hijriAdjust')}
          values={HIJRI_ADJUSTMENTS}
          selectedValue={preferences.hijriAdjust}
          formatValue={formatAdjustment}
          onSelect={(hijriAdjust) => changePreferences({ hijriAdjust })}
        />
        <SwitchItem
          icon="time-outline"
          label={t('settings.clock24')}
          isOn={preferences.clock24}
          onChange={(clock24) => changePreferences({ clock24 })}
        />
      </ListGroup>
      {isLanguageOpen && <LanguageSheet onClose={() => setIsLanguageOpen(false)} />}
    </>
  );
}
