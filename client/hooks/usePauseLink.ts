import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '@/i18n/localizerContext';

import { useReminderPause } from './useReminderPause';

interface PauseLink {
  icon: 'pause-circle-outline';
  label: string;
  subtitle: string;
  onPress: () => void;
}

/** Returns the props of the LinkItem that shows the pause and opens its screen. */
export function usePauseLink(): PauseLink {
  const navigation = useNavigation();
  const { t, formatDate } = useLocalizer();
  const { resumeDate } = useReminderPause();
  return {
    icon: 'pause-circle-outline',
    label: t('reminders.pause.title'),
    subtitle: resumeDate
      ? t('reminders.pause.resumesOn', { date: formatDate(resumeDate, 'shortDate') })
      : t('reminders.pause.hint'),
    onPress: () => navigation.navigate('ReminderPause'),
  };
}
