import { fireEvent, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import { devicePrinter } from '@/services/device/devicePrinter';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { advanceClock, pressControl, renderApp, runAndSettle } from '@test/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

let services;

beforeEach(async () => {
  services = { ...createFakeServices('2027-02-15T10:00:00Z'), printer: devicePrinter };
  await renderApp({ services });
  await pressControl('button', 'Monthly timetable');
});

/** The first button is in the header, and the second below the table. */
async function pressPrintButton(buttonIndex = 0) {
  await fireEvent.press(screen.getAllByLabelText('Print or save as PDF')[buttonIndex]);
  await runAndSettle();
}

test.each([0, 1])('print button %d passes an A4 page to expo-print', async (buttonIndex) => {
  await pressPrintButton(buttonIndex);

  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('<title>Ramadan 1448 · Test Mosque</title>'),
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('the printed month is the one that the table shows', async () => {
  await pressControl('radio', 'Gregorian');
  await pressControl('button', 'Next month');

  await pressPrintButton();

  expect(printAsync.mock.calls[0][0].html).toContain('<h2>March 2027</h2>');
});

test("iOS's rejection for a cancelled dialog shows no notice", async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await pressPrintButton();

  expect(printAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Could not print')).toBeNull();
});

test('any other rejection shows a notice', async () => {
  printAsync.mockRejectedValueOnce(new Error('Print manager is not available'));

  await pressPrintButton();

  expect(screen.getByText('Could not print')).toBeVisible();
});

test('a successful retry removes the notice', async () => {
  printAsync.mockRejectedValueOnce(new Error('Print manager is not available'));
  await pressPrintButton();
  await advanceClock(services, '2027-02-15T10:00:02Z');

  await pressPrintButton();

  expect(screen.queryByText('Could not print')).toBeNull();
});

test('a double tap prints once although printAsync has already resolved', async () => {
  await pressPrintButton();
  await advanceClock(services, '2027-02-15T10:00:00.300Z');

  await pressPrintButton();

  expect(printAsync).toHaveBeenCalledTimes(1);
});

test('a tap is ignored while printAsync is pending', async () => {
  printAsync.mockReturnValueOnce(new Promise(() => undefined));
  await pressPrintButton();
  await advanceClock(services, '2027-02-15T10:00:05Z');

  await pressPrintButton();

  expect(printAsync).toHaveBeenCalledTimes(1);
});
