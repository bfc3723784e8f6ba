import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp } from '@test/renderApp';

test('a render error shows a localised recovery screen, and even an unsaved tick survives it', async () => {
  const services = await renderApp({ preferences: { language: 'de' } });
  services.storage.failsWrites = true;
  await pressControl('tab', 'Gebete');
  await pressControl('checkbox', 'Fadschr');
  await pressControl('tab', 'Heute');

  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const failingMethod = jest
    .spyOn(services.clock, 'getDeviceUtcOffsetMinutes')
    .mockImplementation(() => {
      throw new Error('Injected render error');
    });
  await advanceClock(services, '2027-01-07T10:01:00+01:00');
  expect(screen.getByText('Etwas ist schiefgelaufen')).toBeVisible();
  failingMethod.mockRestore();

  await pressControl('button', 'Erneut versuchen');
  await pressControl('tab', 'Gebete');

  expect(screen.getByRole('checkbox', { name: 'Fadschr' })).toBeChecked();
});
