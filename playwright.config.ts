import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.E2E_PORT ?? 3100);
const BROWSER_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function getChromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ?? BROWSER_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

const screenshotVariants = [
  { language: 'en', colorScheme: 'light', width: 390 },
  { language: 'tr', colorScheme: 'dark', width: 360 },
  { language: 'tr', colorScheme: 'light', width: 390 },
  { language: 'en', colorScheme: 'dark', width: 360 },
] as const;

// Only the screenshots need the demo data.
const serverOption = process.argv.includes('--project=e2e') ? '--no-demo-data' : '';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    geolocation: { latitude: 40.8431, longitude: 29.4256, accuracy: 8 },
    permissions: ['geolocation'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...screenshotVariants.map(({ language, colorScheme, width }) => ({
      name: `screenshots-${language}-${colorScheme}-${width}`,
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { locale: language, colorScheme, viewport: { width, height: 800 }, deviceScaleFactor: 1.5 },
    })),
  ],
  webServer: {
    command: `node --import tsx test/e2e-server.ts ${serverOption}`,
    cwd: 'server',
    env: { PORT: String(PORT) },
    url: `http://127.0.0.1:${PORT}/health`,
    timeout: 180_000,
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
