import { getTranslation } from './translations';

function listEntries(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(language) {
  return listEntries(getTranslation(language))
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(getTranslation(language)).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

describe('translations', () => {
  it('has a Spanish text for every English key', () => {
    expect(listKeys('es')).toEqual(listKeys('en'));
  });

  it('uses the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey('es')).toEqual(getPlaceholdersByKey('en'));
  });
});
