import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

test('another day shows its times without a countdown', async () => {
  await renderApp();

  await pressControl('button', 'Next day');

  expect(screen.getByLabelText('Fajr, 06:09')).toBeVisible();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('the Today chip returns to the current day', async () => {
  await renderApp();
  await pressControl('button', 'Previous day');

  await pressControl('button', 'Today');

  expect(screen.getByText('Thursday, 7 January 2027')).toBeVisible();
});
