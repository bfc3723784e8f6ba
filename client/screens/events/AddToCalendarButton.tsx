import { type ReactNode, useRef } from 'react';

import { TextButton } from '@/components/TextButton';
import { useLocalizer } from '@/i18n/localizerContext';

interface Props {
  openEditor: () => Promise<void>;
}

// On Android openEditor resolves at once, before the editor covers the button.
const REOPEN_DELAY_MS = 700;

/** Opens one editor on a double tap. iOS would reject the second, and Android would open it. */
export function AddToCalendarButton({ openEditor }: Props): ReactNode {
  const { t } = useLocalizer();
  const isEditorOpen = useRef(false);

  async function handlePress(): Promise<void> {
    if (isEditorOpen.current) return;
    isEditorOpen.current = true;
    await openEditor();
    setTimeout(() => {
      isEditorOpen.current = false;
    }, REOPEN_DELAY_MS);
  }

  return (
    <TextButton
      icon="add-circle-outline"
      label={t('events.addToCalendar')}
      onPress={() => void handlePress()}
    />
  );
}
