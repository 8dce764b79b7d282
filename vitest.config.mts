import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/{domain,server,device,memory,formats}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // On two cores the default is one worker, which would idle through every backoff and restart.
    maxWorkers: Math.max(2, availableParallelism() - 1),
  },
});
