import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

async function searchWithoutPermission(text: string) {
  const { locationSource, postalLookup } = await renderApp();
  const lookupSpy = jest.spyOn(postalLookup, 'findPostalCode');
  locationSource.result = { status: 'denied' };
  await pressControl('tab', 'Qibla');
  await fireEvent.changeText(screen.getByLabelText('Postal code or town'), text);
  await pressControl('button', 'Search');
  return lookupSpy;
}

test('acceptance check 7, Qibla reference: 52.52, 13.405 gives 137° and 4,130 km', async () => {
  await renderApp();

  await pressControl('tab', 'Qibla');

  expect(screen.getByText('137°')).toBeVisible();
  expect(screen.getByText('4,130 km to the Kaaba')).toBeVisible();
});

test('acceptance check 8, postal fallback: 10115 resolves and shows the bearing', async () => {
  await searchWithoutPermission('10115');

  expect(screen.getByText('10115 Berlin, Germany')).toBeVisible();
  expect(screen.getByText('137°')).toBeVisible();
});

test('acceptance check 8, postal fallback: 1234 is a validation error without a lookup', async () => {
  const lookupSpy = await searchWithoutPermission('1234');

  expect(screen.getByText('A postal code in this country has 5 digits.')).toBeVisible();
  expect(lookupSpy).not.toHaveBeenCalled();
});
