import {defineConfig} from '@playwright/test';
import {findChromium, PREVIEW_URL, SERVER_URL} from './e2e/support/environment';

const server = new URL(SERVER_URL);
const serverBinary = `.cache/e2e-server-${server.port}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Generous limits for a busy machine. They are not performance targets.
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
    },
  ],
  webServer: [
    {
      command: `go -C server build -o ../${serverBinary} ./dev && exec ${serverBinary} -temporary -address ${server.host}`,
      // The address is printed after the sample data is complete.
      wait: {stdout: /Server: http/},
      timeout: 600_000,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 60_000},
    },
    {
      command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
