import { defineConfig } from 'vitest/config';

// The phone's `.test.tsx` files render screens and run under jest-expo; every `.test.ts` runs here.
export default defineConfig({
  test: {
    include: ['apps/**/*.test.ts', 'packages/**/*.test.ts'],
    setupFiles: ['scripts/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
