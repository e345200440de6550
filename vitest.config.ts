import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.*'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
