import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from './runCommand';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8')) as { dependencies: object };

/** The app's direct dependencies that ship native code, React Native itself aside. */
const NATIVE_PACKAGE_NAMES = Object.keys(dependencies).filter(
  name => name !== 'react-native' && existsSync(path.join('node_modules', name, 'android')),
);

async function runAutolinking<Result>(command: string, platform: string): Promise<Result> {
  return JSON.parse(await runCommand('expo-modules-autolinking', [command, '--json', '--platform', platform]));
}

/** Runs the two resolvers that settings.gradle and the Podfile run. */
export async function verifyAutolinking(platform: 'android' | 'ios'): Promise<string> {
  const [reactNativeConfig, expoConfig] = await Promise.all([
    runAutolinking<{ dependencies: object }>('react-native-config', platform),
    runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  const linkedNames = [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(module => module.packageName),
  ];

  const missingNames = NATIVE_PACKAGE_NAMES.filter(name => !linkedNames.includes(name));
  assert.deepEqual(missingNames, [], `Autolinking on ${platform} misses native packages`);

  return `${platform}: all ${NATIVE_PACKAGE_NAMES.length} native packages are autolinked`;
}

export async function verifyCodegen(outputDirectory: string): Promise<string> {
  await runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', 'all', '--outputPath', outputDirectory],
  ]);
  return 'codegen: the native specs of all packages are valid';
}
