import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { LinkItem } from '@/components/LinkItem';
import { useClipboard } from '@/hooks/useClipboard';
import { useLocalizer } from '@/i18n/localizerContext';
import type { BankAccount } from '@/lib/config/mosqueSchema';
import { SPACING } from '@/theme/metrics';

const FIELDS = ['holder', 'iban', 'bic', 'reference'] as const;
const COPY_STATUS_COLORS = { done: 'green', failed: 'danger' } as const;

interface Props {
  bankAccount: BankAccount;
}

export function BankTransferItem({ bankAccount }: Props): ReactNode {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkItem
        icon="card-outline"
        label={t('bank.title')}
        subtitle={t('bank.hint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('bank.title')} onClose={() => setIsOpen(false)}>
          <BankAccountFields bankAccount={bankAccount} />
        </BottomSheet>
      )}
    </>
  );
}

function BankAccountFields({ bankAccount }: Props): ReactNode {
  const { t, isolateText, joinCaption } = useLocalizer();
  const { findCopyResult, copyText } = useClipboard();

  return FIELDS.map((field) => {
    const value = bankAccount[field];
    if (value === undefined) return null;
    // Banking apps limit the length of the IBAN field, so spaces would cut off its end.
    const clipboardText = field === 'iban' ? value.replace(/\s/g, '') : value;
    const copyResult = findCopyResult(clipboardText);
    return (
      <View key={field} style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant="caption"
            color={copyResult ? COPY_STATUS_COLORS[copyResult.status] : 'secondaryText'}
          >
            {joinCaption([t(`bank.${field}`), copyResult?.message])}
          </AppText>
          <AppText variant="label" selectable>
            {isolateText(value)}
          </AppText>
        </View>
        <IconButton
          icon={copyResult?.status === 'done' ? 'checkmark' : 'copy-outline'}
          label={t('common.copyNamed', { name: t(`bank.${field}`) })}
          onPress={() => copyText(clipboardText)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
