import { createFakeServices } from '@test/fakes/createFakeServices';
import { launchRuntime } from '@test/launchRuntime';

test('a launch in the background does not read the last known position', async () => {
  const services = createFakeServices();
  const positionSpy = jest.spyOn(services.locationSource, 'findLastKnownPosition');
  services.lifecycle.enterState('background');

  await launchRuntime(services);

  expect(positionSpy).not.toHaveBeenCalled();
});

test('a recent fix of format version 1, which has no timezone, is reused', async () => {
  const services = createFakeServices('2027-01-07T10:00:00Z');
  const data = {
    source: 'gps',
    latitude: 52.52,
    longitude: 13.405,
    label: 'Berlin',
    obtainedAt: '2027-01-07T08:00:00.000Z',
  };
  services.storage.texts.set('munara.qiblaLocation', JSON.stringify({ version: 1, data }));
  const { locationController, stores } = await launchRuntime(services);

  await locationController.refreshSavedLocation();

  expect(stores.qiblaLocation.getState().data).toEqual({ ...data, deviceTimezone: null });
});

test('a timezone change between two launches replaces a recent fix', async () => {
  const services = createFakeServices();
  const firstRuntime = await launchRuntime(services);
  await firstRuntime.locationController.refreshSavedLocation();
  await firstRuntime.stores.qiblaLocation.syncStorage();
  services.clock.deviceTimezone = 'America/New_York';
  const { locationController } = await launchRuntime(services);

  await locationController.refreshSavedLocation();

  expect(services.locationSource.requestCount).toBe(2);
});
