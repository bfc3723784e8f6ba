import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createAppRuntime } from '@/runtime/createAppRuntime';
import { updateFields } from '@/stores/createPersistedStore';
import { loadAppFonts } from '@/theme/loadAppFonts';

import { createTestConfig } from './createTestConfig';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { flushPromises } from './launchRuntime';

/** Runs action, then lets the app finish the work that it caused. */
export async function runAndSettle(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Renders the whole app on fakes. By default the first launch's language sheet is skipped. */
export async function renderApp({
  now = undefined as string | undefined,
  services = createFakeServices(now),
  config = createTestConfig(),
  preferences = {},
  skipsLanguageSheet = true,
  wrapper = undefined,
} = {}) {
  const runtime = createAppRuntime({ config, services, appName: 'Munara', appVersion: '1.2.3' });
  if (skipsLanguageSheet) {
    await updateFields(runtime.stores.preferences, { isLanguageConfirmed: true, ...preferences });
  }
  await render(<App runtime={runtime} fontLoading={loadAppFonts()} />, { wrapper });
  await runAndSettle();
  await runAndSettle(() => jest.runOnlyPendingTimers());
  return services;
}

/** Starts a new process on the same phone. */
export async function restartApp(services: FakeServices) {
  await screen.unmount();
  await renderApp({ services, skipsLanguageSheet: false });
}

const isTab = (element) => element.props.accessibilityState?.selected !== undefined;

/** On iOS a tab has the role "button", so tabs are told from buttons by their selected state. */
function getControl(role: string, name: string | RegExp) {
  const elements = screen
    .getAllByRole(role === 'tab' && Platform.OS === 'ios' ? 'button' : role, { name })
    .filter((element) => isTab(element) === (role === 'tab'));
  if (elements.length !== 1) {
    throw new Error(`${elements.length} controls have role ${role} and name ${name}`);
  }
  return elements[0];
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = getControl(role, name);
  if (/Switch$/.test(control.type)) {
    await fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  } else await fireEvent.press(control);
  await runAndSettle();
}

export function advanceClock(services: FakeServices, now: string) {
  return runAndSettle(() => services.clock.setNow(now));
}

/** Leaves the app, runs action and returns to the app. */
export async function runInBackground(services: FakeServices, action: () => unknown) {
  await runAndSettle(() => services.lifecycle.enterState('background'));
  await runAndSettle(action);
  await runAndSettle(() => services.lifecycle.enterState('foreground'));
}
