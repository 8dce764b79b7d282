import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/browser',
  workers: 2,
  timeout: 900_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
});
