import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contracts,functions,console,dev}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/fakes/**'],
    setupFiles: ['dev/environment/applyLoopbackEnvironment.ts'],
    // Each test has its own project and sandbox, so files can share loaded modules.
    isolate: false,
    maxWorkers: 2,
    // Concurrent writers to one document wait about 3 s for the emulator's lock timeout.
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
