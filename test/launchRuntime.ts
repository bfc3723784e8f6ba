import { setImmediate } from 'node:timers/promises';

import { createAppRuntime } from '@/runtime/createAppRuntime';
import type { AppServices } from '@/services/AppServices';

import { createTestConfig } from './createTestConfig';

/** Waits for all work on the fakes, which use promises and no timers. */
export function flushPromises() {
  return setImmediate();
}

/** Starts the runtime as App does, without rendering. */
export async function launchRuntime(services: AppServices, config = createTestConfig()) {
  const runtime = createAppRuntime({ config, services, appName: 'Munara', appVersion: '1.2.3' });
  await runtime.loadSettings();
  const stopJobs = runtime.startJobs();
  await flushPromises();
  return { ...runtime, stopJobs };
}
