import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';
import { PREVIEW_PORT } from './dev/preview/port';
import { PROJECT_DIRECTORY } from './dev/project-directory';

/** The microphone plays this file on repeat, and needs no permission. */
const FAKE_MICROPHONE_ARGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-audio-capture=${PROJECT_DIRECTORY}/e2e/support/speech.wav`,
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  // Each test has its own simulated phones and its own server.
  fullyParallel: true,
  workers: '100%',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 60_000,
    launchOptions: getChromiumLaunchOptions(FAKE_MICROPHONE_ARGS),
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
  webServer: {
    command: 'npm run preview -- --build',
    env: { NODE_ENV: 'development' },
    timeout: 600_000,
    port: PREVIEW_PORT,
    reuseExistingServer: true,
  },
});
