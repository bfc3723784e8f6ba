import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 8089);

function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((filePath) => existsSync(filePath));
}

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e', fullyParallel: true },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.ts' },
  ],
  timeout: 180_000,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${PORT}`,
    port: PORT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
