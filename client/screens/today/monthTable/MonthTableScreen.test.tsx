import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp } from '@test/renderApp';

const HIDDEN = { includeHiddenElements: true };

async function openMonthTable(date: string) {
  const services = await renderApp({ now: `${date}T10:00:00Z` });
  await pressControl('button', 'Monthly timetable');
  return services;
}

/** Returns the dates of the first and the last row. */
function getShownRange() {
  const dates = screen
    .getAllByLabelText(/, Sunrise \d/)
    .map((row) => row.props.accessibilityLabel.split(', ')[1]);
  return [dates[0], dates.at(-1)];
}

test('before Ramadan the table opens on the Gregorian month', async () => {
  await openMonthTable('2027-02-07');

  expect(getShownRange()).toEqual(['1 February 2027', '28 February 2027']);
});

test('in Ramadan the table opens on the whole of Ramadan', async () => {
  await openMonthTable('2027-03-08');

  expect(getShownRange()).toEqual(['8 February 2027', '8 March 2027']);
});

test('the header of Ramadan marks the end of Suhur and Iftar', async () => {
  await openMonthTable('2027-01-20');
  await pressControl('radio', 'Hijri');

  await pressControl('button', 'Next month');

  expect(screen.getByText('Day', HIDDEN).parent.parent).toHaveTextContent(
    'DayHijriSuhur endsFajrSunriseDhuhrAsrIftarMaghribIsha',
  );
});

test('the header of a month with days outside Ramadan has no fasting label', async () => {
  await openMonthTable('2027-03-20');

  expect(screen.queryByText('Iftar', HIDDEN)).toBeNull();
});

test('a Hijri month has a heading for each Gregorian month', async () => {
  await openMonthTable('2027-02-15');

  const headings = screen.getAllByRole('heading', { name: /2027$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['February 2027', 'March 2027']);
});

test('switching to Hijri shows the month that covers most of the Gregorian one', async () => {
  await openMonthTable('2027-01-07');
  await pressControl('button', 'Next month');

  await pressControl('radio', 'Hijri');

  expect(getShownRange()).toEqual(['8 February 2027', '8 March 2027']);
});

test('switching the system in the current month keeps today in the table', async () => {
  await openMonthTable('2027-03-02');
  await pressControl('button', 'Next month');
  await pressControl('button', 'Previous month');

  await pressControl('radio', 'Gregorian');

  expect(getShownRange()).toEqual(['1 March 2027', '31 March 2027']);
});

describe.each([
  ['1447', 'Jumada al-Akhira', 'Rajab', 'Previous', ['1 January 2026', '19 January 2026']],
  ['1450', 'Ramadan', "Sha'ban", 'Next', ['17 December 2028', '31 December 2028']],
])('in the Hijri year %s', (year, excludedMonth, boundaryMonth, direction, expectedRange) => {
  beforeEach(async () => {
    await openMonthTable('2027-02-15');
    await pressControl('button', /Choose month and year/);
    await pressControl('radio', year);
  });

  test('a month outside the browsable range is not offered', () => {
    expect(screen.queryByRole('radio', { name: excludedMonth })).toBeNull();
  });

  test('the table ends at the boundary of the range', async () => {
    await pressControl('radio', boundaryMonth);

    expect(getShownRange()).toEqual(expectedRange);
    expect(screen.getByRole('button', { name: `${direction} month` })).toBeDisabled();
  });
});

test('a table that is open over New Year moves into the new range', async () => {
  const services = await openMonthTable('2027-12-31');
  await pressControl('button', /Choose month and year/);
  await pressControl('radio', '2026');
  await pressControl('radio', 'June');

  await advanceClock(services, '2028-01-01T00:01:00+01:00');

  expect(getShownRange()).toEqual(['1 January 2027', '31 January 2027']);
});

test('a row opens its day', async () => {
  await openMonthTable('2027-02-01');

  await pressControl('button', /^Monday, 8 February 2027, 1 Ramadan 1448, First day of Ramadan/);

  expect(screen.getByText('Ramadan Mubarak')).toBeVisible();
});
