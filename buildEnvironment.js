// The phone build's configuration, as Metro and Gradle read it. The app itself imports the same values from '@env'.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const VARIABLE_NAMES = ['SERVER_URL', 'TERMS_URL', 'PRIVACY_URL', 'SUPPORT_URL', 'GOOGLE_MAPS_API_KEY'];
const RELEASE_PROTOCOLS = {
  SERVER_URL: ['https:'],
  TERMS_URL: ['https:'],
  PRIVACY_URL: ['https:'],
  SUPPORT_URL: ['https:', 'mailto:'],
};
const LOCAL_HOSTNAME_PATTERN = /^(.*\.)?(localhost|local)$|^[\d.]+$|^\[/;

/** Follows react-native-dotenv: a later file overrides an earlier one, the shell overrides all, and empty is unset. */
function readBuildEnvironment(mode) {
  const fileSources = ['.env', `.env.${mode}`, '.env.local', `.env.${mode}.local`]
    .map(fileName => path.join(__dirname, fileName))
    .filter(filePath => existsSync(filePath))
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8')));
  const sources = [...fileSources, process.env];
  return Object.fromEntries(VARIABLE_NAMES.map(name => [name, sources.findLast(source => source[name])?.[name] ?? '']));
}

function assertReleaseEnvironment(environment) {
  for (const [name, protocols] of Object.entries(RELEASE_PROTOCOLS)) {
    const value = environment[name];
    const url = URL.parse(value);
    if (!url || !protocols.includes(url.protocol) || LOCAL_HOSTNAME_PATTERN.test(url.hostname)) {
      throw new Error(
        `${name} must use ${protocols.join(' or ')} and a public host name in a release build, ` +
          `received "${value}". Set it in .env (see .env.example).`,
      );
    }
  }
}

module.exports = { assertReleaseEnvironment, readBuildEnvironment };
