import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const serverDirectory = import.meta.dirname;
const commandFiles = await readdir(path.join(serverDirectory, 'src/cli'));

await rm(path.join(serverDirectory, 'dist'), { recursive: true, force: true });
// dist mirrors src, so an entry point's paths relative to import.meta.url hold in both.
await build({
  absWorkingDir: serverDirectory,
  entryPoints: [
    'src/main.ts',
    ...commandFiles.filter(file => !file.endsWith('.test.ts')).map(file => `src/cli/${file}`),
  ],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  // The contract is TypeScript source, so it is the one package in the bundles.
  alias: { '@porchplate/contract': '../contract/src/index.ts' },
  logLevel: 'info',
});
