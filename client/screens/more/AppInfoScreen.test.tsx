import { screen } from '@testing-library/react-native';

import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import { pressControl, renderApp } from '@test/renderApp';

async function renderAbout(configOverrides = {}, timetable = {}) {
  const services = await renderApp({ config: createTestConfig(configOverrides, timetable) });
  await pressControl('tab', 'More');
  await pressControl('button', /^About /);
  return services;
}

test.each([
  'Version 1.2.3',
  /Method: Muslim World League/,
  'Responsible for this app: Test Mosque Teststraße 1, 10178 Berlin info@example.org',
  /no accounts, ads or analytics/,
  /GeoNames/,
])('About shows %s', async (expectedText) => {
  await renderAbout();

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("About names the year of today's repeated times", async () => {
  await renderAbout({}, { '2026-01-07': TIMETABLE_DAY });

  expect(screen.getByText("Today's times come from the timetable for 2026.")).toBeVisible();
});

test.each([
  ['Legal notice', 'https://example.org/imprint'],
  ['Privacy policy', 'https://example.org/privacy'],
])('%s opens %s', async (name, expectedUrl) => {
  const { linkOpener } = await renderAbout({
    imprintUrl: 'https://example.org/imprint',
    privacyUrl: 'https://example.org/privacy',
  });

  await pressControl('button', name);

  expect(linkOpener.openedLinks).toEqual([{ kind: 'webPage', value: expectedUrl }]);
});

test('an absent imprintUrl and privacyUrl hide their rows', async () => {
  await renderAbout();

  expect(screen.queryByText(/Legal notice|Privacy policy/)).toBeNull();
});
