import { setImmediate } from 'node:timers/promises';

import { createAppRuntime } from '@/runtime/createAppRuntime';
import { loadSettings, startJobs } from '@/runtime/lifecycleJobs';
import type { AppServices } from '@/services/AppServices';

import { createTestConfig } from './createTestConfig';
import type { FakeServices } from './fakes/createFakeServices';

/** Waits for all work on the fakes, which use promises and no timers. */
export function flushPromises() {
  return setImmediate();
}

/** Starts the runtime as App does, without rendering. */
export async function launchRuntime(services: AppServices, config = createTestConfig()) {
  const runtime = createAppRuntime({ config, services, appName: 'Munara', appVersion: '1.2.3' });
  await loadSettings(runtime);
  const stopJobs = startJobs(runtime);
  await flushPromises();
  return { ...runtime, stopJobs };
}

/** Launches the runtime at now, and terminates it once its launch jobs have finished. */
export async function launchAndStop(services: FakeServices, now: string) {
  services.clock.setNow(now);
  const runtime = await launchRuntime(services);
  runtime.stopJobs();
  return runtime;
}
