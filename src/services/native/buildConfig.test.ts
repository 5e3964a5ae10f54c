import { assertReleaseEnvironment } from '../../../buildEnvironment';
import { readBuildConfig } from './buildConfig';

jest.mock('@env', () => ({ SERVER_URL: 'https://api.example.com/' }), { virtual: true });

function createEnvironment(overrides) {
  return {
    SERVER_URL: 'https://api.example.com',
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    SUPPORT_URL: 'https://example.com/support',
    ...overrides,
  };
}

it("removes the server URL's trailing slash", () => {
  expect(readBuildConfig().serverUrl).toBe('https://api.example.com');
});

it.each([
  '',
  'api.example.com',
  'http://api.example.com',
  'https://localhost:3000',
  'https://laptop.local',
  'https://10.0.2.2',
  'https://[::1]',
])('refuses a release with SERVER_URL "%s"', serverUrl => {
  expect(() => assertReleaseEnvironment(createEnvironment({ SERVER_URL: serverUrl }))).toThrow(
    `SERVER_URL must use https: and a public host name in a release build, received "${serverUrl}"`,
  );
});

it.each(['TERMS_URL', 'PRIVACY_URL', 'SUPPORT_URL'])('refuses a release without %s', name => {
  expect(() => assertReleaseEnvironment(createEnvironment({ [name]: '' }))).toThrow(`${name} must use`);
});

it('accepts a release whose support link is an e-mail address', () => {
  expect(() => assertReleaseEnvironment(createEnvironment({ SUPPORT_URL: 'mailto:help@example.com' }))).not.toThrow();
});
