import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp } from '@test/renderApp';

async function injectRenderError(services) {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const clockSpy = jest
    .spyOn(services.clock, 'getDeviceUtcOffsetMinutes')
    .mockImplementation(() => {
      throw new Error('Injected render error');
    });
  await advanceClock(services, '2027-01-07T10:01:00+01:00');
  clockSpy.mockRestore();
}

test('a render error shows a localised recovery screen', async () => {
  const services = await renderApp({ preferences: { language: 'de' } });

  await injectRenderError(services);

  expect(screen.getByText('Etwas ist schiefgelaufen')).toBeVisible();
});

test('an unsaved log entry is still present after a render error', async () => {
  const services = await renderApp();
  services.storage.failsWrites = true;
  await pressControl('tab', 'Tracker');
  await pressControl('checkbox', 'Fajr');

  await injectRenderError(services);
  await pressControl('button', 'Retry');
  await pressControl('tab', 'Tracker');

  expect(screen.getByRole('checkbox', { name: 'Fajr' })).toBeChecked();
});
