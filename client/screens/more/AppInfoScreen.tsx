import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { AppText } from '@/components/AppText';
import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useHandoff } from '@/hooks/useHandoff';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { SPACING } from '@/theme/metrics';

import { describeTimeSources } from './describeTimeSources';
import { IdentityBanner } from './IdentityBanner';

const PRIVACY_TOPICS = ['collection', 'location', 'retention', 'backup', 'calendar'] as const;

const CREDITS = [
  { role: 'app', icon: 'information-circle-outline', sources: 'Munara' },
  { role: 'times', icon: 'sunny-outline', sources: 'Adhan, Batoul Apps (MIT); SunCalc (BSD)' },
  {
    role: 'hijri',
    icon: 'moon-outline',
    sources: 'Umm al-Qura; Adobe Internationalized (Apache 2.0)',
  },
  {
    role: 'magneticField',
    icon: 'magnet-outline',
    sources: 'World Magnetic Model 2025, NOAA & British Geological Survey',
  },
  { role: 'towns', icon: 'earth-outline', sources: 'GeoNames, geonames.org (CC BY 4.0)' },
  {
    role: 'postalCodes',
    icon: 'mail-outline',
    sources: 'OpenGeoDB / zip-to-city; Österreichische Post / plz-ort; js-swiss-cantons (MIT)',
  },
  { role: 'fonts', icon: 'text-outline', sources: 'Cairo (SIL OFL 1.1); Ionicons (MIT)' },
] as const;

export function AppInfoScreen(): ReactNode {
  const navigation = useNavigation();
  const { config, appVersion } = useRuntime();
  const localizer = useLocalizer();
  const { t, isolateText } = localizer;
  const { failureNotice, openLink } = useHandoff();
  const { today } = usePrayerPeriod();
  const legalLinks = [
    { icon: 'document-text-outline', label: t('about.imprint'), url: config.imprintUrl },
    { icon: 'shield-checkmark-outline', label: t('about.privacyPolicy'), url: config.privacyUrl },
  ] as const;
  const privacyParagraphs = [
    t('about.privacyStatement.controller', {
      name: isolateText(config.name),
      address: isolateText(config.address),
      email: isolateText(config.contactEmail),
    }),
    ...PRIVACY_TOPICS.map((topic) => t(`about.privacyStatement.${topic}`)),
  ];

  return (
    <ScreenFrame title={t('about.section')} onBack={navigation.goBack}>
      <ScrollContent>
        <IdentityBanner
          title={t('common.appName')}
          subtitle={t('about.version', { version: appVersion })}
        />
        <ListGroup title={t('about.mosque')}>
          <LinkItem
            icon="location-outline"
            label={isolateText(config.name)}
            subtitle={isolateText(config.address)}
            onPress={() => openLink({ kind: 'maps', value: config.address })}
          />
          {legalLinks.map(
            ({ icon, label, url }) =>
              url !== undefined && (
                <LinkItem
                  key={icon}
                  icon={icon}
                  label={label}
                  onPress={() => openLink({ kind: 'webPage', value: url })}
                />
              ),
          )}
        </ListGroup>
        <ParagraphGroup
          title={t('about.times')}
          paragraphs={describeTimeSources(config, today, localizer)}
        />
        <AfterFirstFrame>
          <ParagraphGroup title={t('about.privacy')} paragraphs={privacyParagraphs} />
          <ListGroup title={t('about.credits')}>
            {CREDITS.map(({ role, icon, sources }) => (
              <ListItem
                key={role}
                icon={icon}
                label={t(`about.creditRoles.${role}`)}
                subtitle={isolateText(sources)}
              />
            ))}
          </ListGroup>
        </AfterFirstFrame>
      </ScrollContent>
      <PinnedNotice notice={failureNotice} />
    </ScreenFrame>
  );
}

function ParagraphGroup({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactNode {
  return (
    <ListGroup title={title}>
      <View style={styles.paragraphs}>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
