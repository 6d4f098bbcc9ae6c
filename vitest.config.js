import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,mobile,server,web,dev}/src/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
