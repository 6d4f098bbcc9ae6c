import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

await rm(new URL('dist', import.meta.url), { recursive: true, force: true });

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/cli.ts', 'src/**/*.worker.ts'],
  // A flat output keeps each worker beside the module that loads it.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The core workspace is TypeScript source, so it is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@levelmark/core'),
});
