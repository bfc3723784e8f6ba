import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

test.each([
  ['2027-02-07T12:00Z', 'Tomorrow: First day of Ramadan'],
  ['2027-03-05T01:00Z', 'Laylat al-Qadr begins this evening'],
  ['2027-03-05T20:00Z', 'Tonight is Laylat al-Qadr'],
  ['2027-03-06T01:00Z', 'It is Laylat al-Qadr until Fajr'],
  ['2027-03-06T01:00Z', 'Have a blessed night'],
  ['2027-03-06T20:00Z', 'Laylat al-Qadr was last night'],
  ['2027-03-06T20:00Z', 'May Allah accept your worship'],
  ['2027-03-08T12:00Z', 'Tomorrow: Eid al-Fitr'],
  ['2027-05-15T12:00Z', 'Day of Arafah · Tomorrow: Eid al-Adha'],
])('at %s the banner says "%s"', async (now, expectedText) => {
  await renderApp({ now });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  ['2027-03-04', 'Laylat al-Qadr begins in the evening'],
  ['2027-03-05', 'Laylat al-Qadr begins the evening before'],
  ['2027-03-07', 'Next day: Eid al-Fitr'],
])('on %s the banner of the next day says "%s"', async (today, expectedText) => {
  await renderApp({ now: `${today}T12:00Z` });

  await pressControl('button', 'Next day');

  expect(screen.getByText(expectedText)).toBeVisible();
});
