import { createTestConfig } from './createTestConfig';
import { pressControl, renderApp } from './renderApp';

export async function renderMoreTab(configOverrides = {}) {
  const services = await renderApp({ config: createTestConfig(configOverrides) });
  await pressControl('tab', 'More');
  return services;
}
