import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { dir: 'src', testTimeout: 30_000, setupFiles: ['tests/support/seed.ts'] },
});
