import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { pressControl, renderApp, runAndSettle, runInBackground } from './renderApp';

export const BERLIN = { latitude: 52.52, longitude: 13.405, timezone: 'Europe/Berlin' };
export const SARAJEVO = { latitude: 43.8563, longitude: 18.4131, timezone: 'Europe/Sarajevo' };
export const NEW_YORK = { latitude: 40.7128, longitude: -74.006, timezone: 'America/New_York' };

function movePhone({ clock, locationSource }: FakeServices, location: typeof BERLIN) {
  clock.deviceTimezone = location.timezone;
  locationSource.setPosition(location, clock.getNow());
}

/** Launches the app on a phone that has location access and whose system has a current fix. */
export function renderAppAt(location: typeof BERLIN, now?: string, options = {}) {
  const services = createFakeServices(now);
  movePhone(services, location);
  return renderApp({ services, ...options });
}

/** Leaves the app, and returns to it at location with a current system fix. */
export function travelTo(services: FakeServices, location: typeof BERLIN, now: string) {
  return runInBackground(services, () => {
    services.clock.setNow(now);
    movePhone(services, location);
  });
}

export async function openQiblaTab(positionResult?, now = '2027-01-07T10:00:00+01:00') {
  const services = await renderApp({ now });
  if (positionResult) services.locationSource.result = positionResult;
  await pressControl('tab', 'Qibla');
  return services;
}

/** The place search must be open. */
export async function selectTown(name: string) {
  await fireEvent.changeText(screen.getByLabelText('Postal code or town'), name);
  await runAndSettle();
  await pressControl('button', new RegExp(`^${name}`));
}
