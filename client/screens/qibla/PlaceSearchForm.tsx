import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoicePills } from '@/components/ChoicePills';
import { IconButton } from '@/components/IconButton';
import { LinkItem } from '@/components/LinkItem';
import { Surface } from '@/components/Surface';
import { useLocalizer } from '@/i18n/localizerContext';
import { formatPlace, type Place, POSTAL_COUNTRIES } from '@/lib/places/places';
import { RADIUS, SPACING } from '@/theme/metrics';
import { FONT_FAMILY } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

import { useAndroidKeyboardHeight } from './useAndroidKeyboardHeight';
import { usePlaceSearch } from './usePlaceSearch';

const MAX_QUERY_LENGTH = 80;

interface Props {
  /** label names the place and its country in the current language. */
  onSelect: (place: Place, label: string) => void;
}

export function PlaceSearchForm({ onSelect }: Props): ReactNode {
  const palette = usePalette();
  const { t, language, textDirection, isolateText, joinCaption } = useLocalizer();
  const keyboardHeight = useAndroidKeyboardHeight();

  function selectPlace(place: Place): void {
    const label = t('search.placeLabel', {
      place: isolateText(formatPlace(place)),
      country: place.countryName[language],
    });
    onSelect(place, label);
  }

  const { text, country, suggestions, feedback, changeFields, submitSearch } =
    usePlaceSearch(selectPlace);
  const inputColors = {
    color: palette.text,
    borderColor: feedback?.isError ? palette.danger : palette.outline,
  };

  return (
    <Surface style={[styles.form, suggestions.length > 0 && { marginBottom: keyboardHeight }]}>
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
      {feedback && (
        <AppText role="alert" color={feedback.isError ? 'danger' : 'secondaryText'}>
          {feedback.message}
        </AppText>
      )}
      <View>
        {suggestions.map((place) => (
          <LinkItem
            key={`${formatPlace(place)} ${place.latitude} ${place.longitude}`}
            icon="location-outline"
            label={isolateText(place.name)}
            subtitle={joinCaption([place.postalCode, place.countryName?.[language]])}
            onPress={() => selectPlace(place)}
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
