import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { LICENSE_BY_PACKAGE } from './credits';

it('credits every dependency of the app with its licence', () => {
  const packageNames = Object.keys(dependencies).filter(name => !name.startsWith('@porchplate/'));

  const licenses = packageNames.map(name => [
    name,
    JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license,
  ]);

  expect(LICENSE_BY_PACKAGE).toEqual(Object.fromEntries(licenses));
});
