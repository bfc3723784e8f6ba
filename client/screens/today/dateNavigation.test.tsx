import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

async function openMonthInPicker(year: string, month: string) {
  await pressControl('button', /Choose a date/);
  await pressControl('button', /Choose month and year/);
  await pressControl('radio', year);
  await pressControl('radio', month);
}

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

test('a holiday shortcut opens its date', async () => {
  await renderApp();

  await pressControl('button', /Choose a date/);
  await pressControl('button', /^Eid al-Adha/);

  expect(screen.getByText('Sunday, 16 May 2027')).toBeVisible();
});

describe.each([
  ['2026', 'January', /^Thursday, 1 January 2026/, 'Previous'],
  ['2028', 'December', /^Sunday, 31 December 2028/, 'Next'],
])('at the boundary of the range in %s', (year, month, dateName, direction) => {
  test('the month arrow is disabled', async () => {
    await renderApp();

    await openMonthInPicker(year, month);

    expect(screen.getByRole('button', { name: `${direction} month` })).toBeDisabled();
  });

  test('the day arrow is disabled', async () => {
    await renderApp();

    await openMonthInPicker(year, month);
    await pressControl('radio', dateName);

    expect(screen.getByRole('button', { name: `${direction} day` })).toBeDisabled();
  });
});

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
