import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

async function openMonthInPicker(year: string, month: string) {
  await pressControl('button', /Choose a date/);
  await pressControl('button', /Choose month and year/);
  await pressControl('radio', year);
  await pressControl('radio', month);
}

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

test('the shortcut of Laylat al-Qadr names the evening on which the night begins', async () => {
  await renderApp();

  await pressControl('button', /Choose a date/);

  expect(screen.getByText(/The night begins/)).toHaveTextContent(
    'Saturday, 6 March 2027 The night begins the evening before: Friday, 5 March',
  );
});

test('the grid names Laylat al-Qadr on both dates of its night', async () => {
  await renderApp();

  await openMonthInPicker('2027', 'March');

  expect(screen.getByLabelText(/^Friday, 5 March .* begins in the evening$/)).toBeVisible();
  expect(screen.getByLabelText(/^Saturday, 6 March .* begins the evening before$/)).toBeVisible();
});
