import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig } from 'vite';
import { createPreviewConfig } from '../../dev/previewConfig';

/** Builds the preview once for all workers, and returns the teardown. */
export default async function buildPreview() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'porchplate-preview-'));
  await build(mergeConfig(createPreviewConfig('http://127.0.0.1'), { build: { outDir } }));
  process.env.PREVIEW_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}
