import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Surface } from '@/components/Surface';
import { TapTarget } from '@/components/TapTarget';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { Link } from '@/services/LinkOpener';
import { SPACING } from '@/theme/metrics';

import { ContactSheet } from './ContactSheet';

interface Props {
  onOpenLink: (link: Link) => void;
}

export function QuickActions({ onOpenLink }: Props): ReactNode {
  const { donateUrl, joinUrl } = useRuntime().config;
  const { t } = useLocalizer();
  const [isContactOpen, setIsContactOpen] = useState(false);
  return (
    <View style={styles.row}>
      <QuickActionTile
        icon="heart-outline"
        label={t('more.donate')}
        onPress={() => onOpenLink({ kind: 'webPage', value: donateUrl })}
      />
      <QuickActionTile
        icon="people-outline"
        label={t('more.join')}
        onPress={() => onOpenLink({ kind: 'webPage', value: joinUrl })}
      />
      <QuickActionTile
        icon="call-outline"
        label={t('more.contact')}
        onPress={() => setIsContactOpen(true)}
      />
      {isContactOpen && <ContactSheet onClose={() => setIsContactOpen(false)} />}
    </View>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function QuickActionTile({ icon, label, onPress }: TileProps): ReactNode {
  return (
    <TapTarget role="button" aria-label={label} onPress={onPress} style={styles.target}>
      <Surface style={styles.tile}>
        <IconTile icon={icon} size={44} />
        <AppText variant="cellStrong" isCentered>
          {label}
        </AppText>
      </Surface>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  target: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
