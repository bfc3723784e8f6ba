import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '@test/renderApp';

test('acceptance check 6, tracker entry: Fajr and Dhuhr give 2/5, also after a restart', async () => {
  const services = await renderApp({ now: '2027-01-07T13:00:00+01:00' });
  await pressControl('tab', 'Tracker');

  await pressControl('checkbox', 'Fajr');
  await pressControl('checkbox', 'Dhuhr');

  expect(screen.getByRole('img', { name: '2 of 5 prayers' })).toHaveTextContent(/2\/5/);
  expect(screen.getByRole('checkbox', { name: 'Asr' })).toBeDisabled();

  await restartApp(services);
  await pressControl('tab', 'Tracker');

  expect(screen.getByRole('button', { name: /^Today, / })).toHaveTextContent(/2\/5/);
});
