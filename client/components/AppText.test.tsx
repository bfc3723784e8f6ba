import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { renderApp } from '@test/renderApp';

test('only iOS moves a text down, by half the difference to the line height of its font', async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  await renderApp();

  const { top = 0 } = StyleSheet.flatten(screen.getByText('Asr').props.style);

  // The text has a font size of 16, a line height of 26, and the font's line box is 30.
  expect(top).toBeCloseTo(Platform.select({ ios: 2, android: 0 }), 1);
});
