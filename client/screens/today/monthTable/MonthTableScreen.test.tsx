import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

test('the month table has a row for each day', async () => {
  await renderApp({ now: '2027-02-01T10:00:00+01:00' });

  await pressControl('button', 'Monthly timetable');

  expect(screen.getAllByLabelText(/February 2027, .*Fajr/)).toHaveLength(28);
});

test('a row of the month table opens its day', async () => {
  await renderApp({ now: '2027-02-01T10:00:00+01:00' });
  await pressControl('button', 'Monthly timetable');

  await pressControl(
    'button',
    /^Monday, 8 February 2027, 1 Ramadan 1448, First day of Ramadan, Fajr 05:40/,
  );

  expect(screen.getByText('Ramadan Mubarak')).toBeVisible();
});
