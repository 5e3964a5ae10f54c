import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from './runCommand';

const MAX_BYTECODE_BYTES = 7_000_000;

const RELEASE_VARIABLES = {
  SERVER_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  SUPPORT_URL: 'https://example.com/support',
};

const FORBIDDEN_SOURCE_PATTERN = /^(dev|server|e2e|bench|src\/testing|node_modules\/react-native-web)\//;

const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

async function assertOnlyAppSources(sourceMapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  const sourcePaths = sources.map(source => path.relative(process.cwd(), source));
  const forbiddenPaths = sourcePaths.filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath));

  assert(sourcePaths.includes('src/App.tsx'), `${sourceMapPath} must list src/App.tsx`);
  assert.deepEqual(forbiddenPaths, [], `${sourceMapPath} lists sources that must not ship`);
}

/** Bundles and compiles with the options that the Gradle plugin and the Xcode script use for a release. */
export async function verifyBundle(platform: 'android' | 'ios', outputDirectory: string): Promise<string> {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runCommand(
    'react-native',
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
      ...['--assets-dest', path.join(outputDirectory, platform)],
    ],
    RELEASE_VARIABLES,
  );
  await assertOnlyAppSources(sourceMapPath);

  const bundle = await readFile(bundlePath, 'utf8');
  assert(bundle.includes(RELEASE_VARIABLES.SERVER_URL), `The ${platform} bundle must contain SERVER_URL`);

  await runCommand(HERMES_COMPILER_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await stat(bytecodePath);
  assert(size <= MAX_BYTECODE_BYTES, `The ${platform} bytecode has ${size} bytes, the limit is ${MAX_BYTECODE_BYTES}`);

  return `${platform}: ${(size / 1_000_000).toFixed(2)} MB of Hermes bytecode, with no development source`;
}
