import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/renderApp';
import { renderMoreTab } from '@test/renderMoreTab';

test.each([
  'Version 1.2.3',
  /Method: Muslim World League/,
  /corrections in minutes: Maghrib \+3/,
  /no accounts, ads or analytics/,
  /GeoNames/,
])('About shows %s', async (expectedText) => {
  await renderMoreTab({ offsets: { maghrib: 3 } });

  await pressControl('button', /^About Munara/);

  expect(screen.getByText(expectedText)).toBeVisible();
});
