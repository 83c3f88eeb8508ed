import { spawnSync } from 'node:child_process';

import { defineConfig, type Project } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8082);
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dev/preview/dist';
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();

/** `grep` limits a project to the states that carry that tag. */
function createStateProject(
  name: string,
  use: Project['use'],
  grep?: RegExp
): Project {
  return {
    name,
    testDir: 'test/screen-states',
    grep,
    use: { deviceScaleFactor: 2, ...use },
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // With no path, Playwright uses its own build, and says how to install it.
    launchOptions: { executablePath: chromiumPath || undefined },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${port} ${previewDirectory}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    createStateProject('light', { colorScheme: 'light' }),
    createStateProject('dark', { colorScheme: 'dark' }),
    createStateProject(
      'small',
      { viewport: { width: 320, height: 640 } },
      /@main/
    ),
    createStateProject('large-text', {}, /@main/),
    createStateProject(
      'tablet',
      { viewport: { width: 1024, height: 768 } },
      /@main/
    ),
  ],
});
