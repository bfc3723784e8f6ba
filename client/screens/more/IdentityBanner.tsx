import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/theme/metrics';

interface Props {
  title: string;
  subtitle: string;
}

export function IdentityBanner({ title, subtitle }: Props): ReactNode {
  return (
    <View style={styles.banner}>
      <Image aria-hidden source={require('../../../assets/logo.png')} style={styles.logo} />
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  logo: { width: 64, height: 64, marginBottom: SPACING.sm, borderRadius: RADIUS.round },
});
