import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';

/** Checks the values that the iOS project repeats. Gradle reads the same ones from their source. */
export async function verifyIosProject(): Promise<string> {
  const { version } = JSON.parse(await readFile('app.json', 'utf8')) as { version: string };
  const xcodeProject = await readFile('ios/Porchplate.xcodeproj/project.pbxproj', 'utf8');
  const infoPlist = await readFile('ios/Porchplate/Info.plist', 'utf8');
  const fontFileNames = (await readdir('assets/fonts')).filter(fileName => fileName.endsWith('.ttf'));

  for (const [, marketingVersion] of xcodeProject.matchAll(/MARKETING_VERSION = (.*);/g)) {
    assert.equal(marketingVersion, version, 'MARKETING_VERSION in project.pbxproj must equal version in app.json');
  }
  for (const fileName of fontFileNames) {
    assert(xcodeProject.includes(`${fileName} in Resources`), `project.pbxproj must copy ${fileName}`);
    assert(infoPlist.includes(`<string>${fileName}</string>`), `UIAppFonts in Info.plist must list ${fileName}`);
  }

  return `ios: the project has version ${version} and all ${fontFileNames.length} fonts`;
}
