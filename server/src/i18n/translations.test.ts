import { LANGUAGES, NOTIFICATION_KINDS, systemCancellationReasonSchema } from '@porchplate/contract';
import { describe, expect, it } from 'vitest';
import { en } from './en';
import { es } from './es';

const RESOURCES = { en, es };

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(resource) {
  return listEntries(resource).map(([key]) => key);
}

function listPlaceholders(resource) {
  const pairs = listEntries(resource).flatMap(([key, text]) =>
    (text.match(/{{.+?}}/g) ?? []).map(placeholder => `${key.replace(/\.(title|body)/, '')} ${placeholder}`),
  );
  return new Set(pairs);
}

describe.each(LANGUAGES)('the %s translations', language => {
  it('have the keys of English', () => {
    expect(listKeys(RESOURCES[language])).toEqual(listKeys(en));
  });

  it('use the values that English uses', () => {
    expect(listPlaceholders(RESOURCES[language])).toEqual(listPlaceholders(en));
  });

  it('have a title and a body for each notification kind', () => {
    const expectedKeys = NOTIFICATION_KINDS.flatMap(kind => [`${kind}.title`, `${kind}.body`]);

    expect(listKeys(RESOURCES[language].notifications)).toEqual(expect.arrayContaining(expectedKeys));
  });

  it('explain each cancellation by the system', () => {
    const expectedKeys = systemCancellationReasonSchema.options.map(reason => `body_${reason}`);

    expect(listKeys(RESOURCES[language].notifications.order_cancelled)).toEqual(expect.arrayContaining(expectedKeys));
  });
});
