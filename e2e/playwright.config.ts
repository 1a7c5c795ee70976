import { CONSOLE_URL, DEV_PORTS, PREVIEW_URL } from '../dev/environment/addresses';
import { ROOT_DIRECTORY } from '../dev/environment/directories';
import { getChromiumOptions } from '../dev/environment/getChromiumOptions';
import { LOOPBACK_ENVIRONMENT } from '../dev/environment/loopbackEnvironment';
import { defineConfig } from '@playwright/test';

const serverOptions = {
  cwd: ROOT_DIRECTORY,
  env: LOOPBACK_ENVIRONMENT,
  reuseExistingServer: true,
  timeout: 120_000,
};

// The emulators and the sandbox must be running. `npm run test:browser` starts them.
export default defineConfig({
  testDir: 'browser',
  tsconfig: 'browser/tsconfig.json',
  forbidOnly: true,
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'console', testDir: 'browser/console', use: { baseURL: CONSOLE_URL } },
    { name: 'preview', testIgnore: '**/browser/console/**', use: { baseURL: PREVIEW_URL } },
  ],
  webServer: [
    // A bundle loads faster than the development server's separate modules.
    {
      ...serverOptions,
      command: 'npx vite build dev/console && npx vite preview dev/console',
      url: CONSOLE_URL,
    },
    {
      ...serverOptions,
      command: `npx expo start dev/preview --localhost --port=${DEV_PORTS.preview}`,
      url: `${PREVIEW_URL}/status`,
    },
  ],
});
