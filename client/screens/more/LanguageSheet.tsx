import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ChoicePills } from '@/components/ChoicePills';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredSettings } from '@/hooks/useStoredSettings';
import { useLayoutDirection, useLocalizer } from '@/i18n/localizerContext';
import { getLanguageDirection, type Language, LANGUAGE_NAMES, LANGUAGES } from '@/lib/languages';
import { findStorageError, syncAllStores } from '@/stores/createStores';

interface Props {
  onClose: () => void;
}

/**
 * On the first launch "Continue" confirms the choice; afterwards a tap on a language does.
 * The restart prompt shares this sheet, because iOS cannot present a modal while another closes.
 */
export function LanguageSheet({ onClose }: Props): ReactNode {
  const { stores, services } = useRuntime();
  const { t } = useLocalizer();
  const layoutDirection = useLayoutDirection();
  const [preferences, changePreferences] = useStoredSettings(stores.preferences);
  const [needsRestart, setNeedsRestart] = useState(false);

  async function confirmLanguage(language: Language): Promise<void> {
    changePreferences({ language, isLanguageConfirmed: true });
    if (getLanguageDirection(language) === layoutDirection) return onClose();

    // A restart would discard an unsaved language, so the storage notice shows instead.
    await stores.preferences.syncStorage();
    if (stores.preferences.getState().error) onClose();
    else setNeedsRestart(true);
  }

  function selectLanguage(language: Language): void {
    if (preferences.isLanguageConfirmed) void confirmLanguage(language);
    else changePreferences({ language });
  }

  async function restartApp(): Promise<void> {
    // A restart would discard unsaved changes, so after a failed save the storage notice shows.
    await syncAllStores(stores);
    if (findStorageError(stores)) onClose();
    else await services.deviceLocale.restartApp();
  }

  if (needsRestart) {
    return (
      <BottomSheet title={t('settings.restartTitle')} onClose={onClose}>
        <AppText color="secondaryText" isCentered>
          {t('settings.restartMessage')}
        </AppText>
        <TextButton label={t('settings.restartNow')} onPress={restartApp} />
        <TextButton label={t('settings.restartLater')} appearance="secondary" onPress={onClose} />
      </BottomSheet>
    );
  }

  const confirmSelection = (): Promise<void> => confirmLanguage(preferences.language);
  return (
    <BottomSheet
      title={t('settings.chooseLanguage')}
      onClose={preferences.isLanguageConfirmed ? onClose : confirmSelection}
    >
      <ChoicePills
        label={t('settings.language')}
        values={LANGUAGES}
        selectedValue={preferences.language}
        columnCount={2}
        formatValue={(language) => LANGUAGE_NAMES[language]}
        onSelect={selectLanguage}
      />
      {!preferences.isLanguageConfirmed && (
        <TextButton label={t('common.continue')} onPress={confirmSelection} />
      )}
    </BottomSheet>
  );
}
