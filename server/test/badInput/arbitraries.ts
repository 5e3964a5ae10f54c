import fc from 'fast-check';
import { PIN } from '../factories/listings';
import { getTimeAfter } from '../testServer';

// prettier-ignore
const MALFORMED_TEXTS = [
  '', ' ', '\u0000', 'a\u0000b', '\ud800', '%', '_\\', "'", '"', '{', '(', '.*[', 'a:*&|!', '\r\n', '\u0301', '🍜',
  '__proto__', 'constructor', 'NaN', '-0', '1e999', '0,0', '90,180', '-90,-180', ',', 'not-a-uuid',
  '00000000-0000-0000-0000-000000000000', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z',
  '0000-01-01', '9999-12-31', 'x'.repeat(5_000), 'a '.repeat(100),
];
const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -(2 ** 31) - 1, 1e308, 5e-324];

const malformedValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...MALFORMED_TEXTS) },
  { weight: 2, arbitrary: fc.constantFrom(...EXTREME_NUMBERS) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const forgedCursor = fc
  .array(fc.constantFrom(...MALFORMED_TEXTS.slice(0, -2), ...EXTREME_NUMBERS), { minLength: 1, maxLength: 4 })
  .map(parts => Buffer.from(parts.join('|')).toString('base64url'));

/** Accepted values of the fields whose OpenAPI schema says less than their validation does. */
const SAMPLES_BY_FIELD = {
  lat: [PIN.lat, 90, -90],
  lng: [PIN.lng, 180, -180],
  maxDistanceKm: [1, 25],
  currency: ['GBP', 'JPY'],
  expectedCurrency: ['GBP'],
  expectedPriceMinor: [1200],
  email: ['sam@example.com'],
  code: ['123456'],
  dietaryTags: ['vegan'],
  excludeAllergens: ['peanuts,milk'],
  startsAt: [getTimeAfter(60)],
  endsAt: [getTimeAfter(180)],
  ...Object.fromEntries(['from', 'to', 'origin', 'position'].map(field => [field, [`${PIN.lat},${PIN.lng}`]])),
};

function createWellFormed(schema, field, idsByField) {
  if (schema.type === 'array') {
    return fc.array(createValueArbitrary(schema.items ?? {}, `${field}[]`, idsByField), { maxLength: 2 });
  }
  const samples = idsByField[field] ?? SAMPLES_BY_FIELD[field] ?? schema.enum;
  if (samples) {
    return fc.constantFrom(...samples);
  }
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map(option => createWellFormed(option, field, idsByField)));
  }
  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(schema, idsByField);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constantFrom(1, 2, schema.minimum ?? 1, schema.maximum ?? 1);
    default:
      return schema.format?.startsWith('date')
        ? fc.constant(getTimeAfter(90).slice(0, schema.format === 'date' ? 10 : undefined))
        : fc.oneof(fc.constant('Lasagne'), fc.string({ unit: 'grapheme', minLength: 2 }));
  }
}

// Most values are well-formed, so that a request with one bad value passes the other checks and reaches the database.
function createValueArbitrary(schema, field, idsByField, fieldCount = 4) {
  if (field === 'cursor') {
    return forgedCursor;
  }
  return fc.oneof({ weight: 2 * fieldCount, arbitrary: createWellFormed(schema, field, idsByField) }, malformedValue);
}

function createObjectArbitrary({ properties = {}, required = [] }, idsByField) {
  const entries = Object.entries(properties).map(([field, schema]) => {
    const value = createValueArbitrary(schema, field, idsByField, Object.keys(properties).length);
    return [field, required.includes(field) ? value : fc.option(value, { nil: undefined, freq: 2 })];
  });
  return fc.record(Object.fromEntries(entries));
}

function createParameterArbitrary(operation, location, idsByField) {
  const parameters = (operation.parameters ?? []).filter(parameter => parameter.in === location);
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  const required = parameters.filter(parameter => parameter.required).map(parameter => parameter.name);
  return createObjectArbitrary({ properties, required }, idsByField);
}

function encodeValue(value) {
  return encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
}

function formatUrl(pathPattern, pathValues, queryValues) {
  const query = Object.entries(queryValues)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeValue(value)}`);
  return `${pathPattern.replace(/{(\w+)}/g, (_match, name) => encodeValue(pathValues[name]))}?${query.join('&')}`;
}

/** axios options for one OpenAPI operation. idsByField holds the ids of existing rows, by parameter or property name. */
export function createRequestArbitrary({ method, path, operation }, idsByField) {
  const bodySchema = operation.requestBody?.content['application/json'].schema ?? { type: 'object' };
  const jsonBody = createWellFormed(bodySchema, 'body', idsByField).map(body => JSON.stringify(body));
  const malformedBody = fc.oneof(fc.json(), fc.string({ unit: 'binary' }));
  const contentType = fc.oneof(
    { weight: 20, arbitrary: fc.constant('application/json') },
    fc.constantFrom('text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';'),
  );
  return fc
    .record({
      pathValues: createParameterArbitrary(operation, 'path', idsByField),
      queryValues: createParameterArbitrary(operation, 'query', idsByField),
      body: fc.oneof({ weight: 12, arbitrary: jsonBody }, malformedBody),
      headers: fc.record({
        'content-type': contentType,
        'idempotency-key': fc.string({ minLength: 1 }),
        'accept-language': fc.string(),
      }),
    })
    .map(({ pathValues, queryValues, body, headers }) => ({
      method,
      url: formatUrl(path, pathValues, queryValues),
      headers,
      data: method === 'get' ? undefined : Buffer.from(body),
    }));
}
