import { createFakeServices } from '@test/fakes/createFakeServices';
import { launchRuntime } from '@test/launchRuntime';

async function loadStoresWith(key, data) {
  const services = createFakeServices();
  services.storage.setData(key, data);
  return (await launchRuntime(services)).stores;
}

test('an invalid preference is reset, and the others are kept', async () => {
  const { preferences } = await loadStoresWith('munara.preferences', {
    language: 'bs',
    hijriAdjust: 9,
    clock24: false,
  });

  expect(preferences.getState().data).toMatchObject({
    language: 'bs',
    hijriAdjust: 0,
    clock24: false,
  });
});

test('an invalid bell is reset, and the other reminder settings are kept', async () => {
  const { reminderSettings } = await loadStoresWith('munara.reminderSettings', {
    enabled: { fajr: true, asr: 'yes' },
    leadMinutes: 10,
  });

  expect(reminderSettings.getState().data).toMatchObject({
    enabled: { fajr: true, asr: false },
    leadMinutes: 10,
  });
});
