import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoicePills } from '@/components/ChoicePills';
import { IconButton } from '@/components/IconButton';
import { LinkItem } from '@/components/LinkItem';
import { Surface } from '@/components/Surface';
import { useLocalizer } from '@/i18n/localizerContext';
import { type Place, POSTAL_COUNTRIES } from '@/lib/places/places';
import { RADIUS, SPACING } from '@/theme/metrics';
import { FONT_FAMILY } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

import { usePlaceSearch } from './usePlaceSearch';

const MAX_QUERY_LENGTH = 80;

interface Props {
  onSelect: (place: Place) => void;
}

export function PlaceSearchForm({ onSelect }: Props): ReactNode {
  const palette = usePalette();
  const { t, language, textDirection, isolateText, joinCaption } = useLocalizer();
  const { text, country, suggestions, errorMessage, changeFields, submitSearch } =
    usePlaceSearch(onSelect);
  const inputColors = {
    color: palette.text,
    borderColor: errorMessage ? palette.danger : palette.outline,
  };

  return (
    <Surface style={styles.form}>
      <AppText variant="label">{t('search.field')}</AppText>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={t('search.field')}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={2}
          onChangeText={(changedText) => changeFields({ text: changedText })}
          onSubmitEditing={submitSearch}
          style={[styles.input, inputColors, textDirection === 'rtl' && styles.rightToLeftInput]}
        />
        <IconButton icon="search-outline" label={t('search.submit')} onPress={submitSearch} />
      </View>
      {errorMessage !== null && (
        <AppText role="alert" color="danger">
          {errorMessage}
        </AppText>
      )}
      <View>
        {suggestions.map((place) => (
          <LinkItem
            key={`${place.name} ${place.latitude} ${place.longitude}`}
            icon="location-outline"
            label={isolateText(place.name)}
            subtitle={joinCaption([place.postalCode, place.countryName?.[language]])}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('search.country')}
      </AppText>
      <ChoicePills
        label={t('search.country')}
        values={POSTAL_COUNTRIES}
        selectedValue={country}
        columnCount={3}
        formatValue={(value) => t(`search.countries.${value}`)}
        onSelect={(value) => changeFields({ country: value })}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  inputRow: { flexDirection: 'row', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  // Unlike Text, TextInput does not mirror its alignment.
  rightToLeftInput: { textAlign: 'right' },
});
