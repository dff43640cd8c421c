import { defineConfig } from '@playwright/test';

import { buildLaunchOptions } from './e2e/support/chromium';

const ports = {
  PREVIEW_PORT: '5183',
  API_PORT: '8010',
  AI_STAND_IN_PORT: '8011',
  DRIVE_STAND_IN_PORT: '8012',
};
const viteOptions = '--config dev/vite.config.mts';

// The tests use a database of their own, on the server that DATABASE_URL names.
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///aftertaste');
databaseUrl.pathname += '_e2e';

const servers = [
  {
    command: `.venv/bin/python -m dev.serve --port ${ports.API_PORT}`,
    cwd: '../../servers/api',
    env: { DATABASE_URL: databaseUrl.href, RATE_LIMIT_PER_MINUTE: '100000' },
    port: ports.API_PORT,
  },
  {
    command: `tsx dev/aiStandIn/main.ts --port ${ports.AI_STAND_IN_PORT}`,
    port: ports.AI_STAND_IN_PORT,
  },
  {
    command: `tsx dev/driveStandIn/main.ts --port ${ports.DRIVE_STAND_IN_PORT}`,
    port: ports.DRIVE_STAND_IN_PORT,
  },
  {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${ports.PREVIEW_PORT}`,
    env: ports,
    port: ports.PREVIEW_PORT,
  },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // PREVIEW_URL selects a preview that is already running, in place of new servers.
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${ports.PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: buildLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'behaviour', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.scenes.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts' },
  ],
  webServer: (process.env.PREVIEW_URL ? [] : servers).map(({ port, ...server }) => ({
    ...server,
    port: Number(port),
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  })),
});
