import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    testTimeout: 30_000,
    setupFiles: ['tests/support/seed.ts'],
    projects: [
      { extends: true, test: { name: 'core', include: ['{src,scripts}/**/*.test.ts'] } },
      { extends: true, test: { name: 'native', include: ['tests/native/*.test.ts'] } },
    ],
  },
});
