// Checks what can be checked of the phone build without Xcode or the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { verifyBundle } from './verifyBundle';
import { verifyIosProject } from './verifyIosProject';
import { verifyAutolinking, verifyCodegen } from './verifyLinking';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'porchplate-native-'));

const results = await Promise.allSettled([
  verifyIosProject(),
  verifyAutolinking('ios'),
  verifyAutolinking('android'),
  verifyCodegen(outputDirectory),
  verifyBundle('ios', outputDirectory),
  verifyBundle('android', outputDirectory),
]);
await rm(outputDirectory, { recursive: true });

for (const result of results) {
  if (result.status === 'fulfilled') {
    console.log(`ok      ${result.value}`);
  } else {
    console.error(`FAILED  ${result.reason}`);
    process.exitCode = 1;
  }
}
