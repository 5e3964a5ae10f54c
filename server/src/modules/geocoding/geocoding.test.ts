import { calculateDistanceMeters } from '@porchplate/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { anonymous, getBody } from '../../../test/client';
import { exhaustRateLimits, importDemoTown, resolveQuery } from '../../../test/factories/region';
import { createCustomer } from '../../../test/factories/users';
import { context } from '../../../test/testServer';
import { createNameRows } from '../../region/nameRows';

beforeAll(() => importDemoTown());

describe('an address', () => {
  it('resolves to its position and area', async () => {
    const [first] = await resolveQuery('233 8th Avenue');

    expect(first).toEqual({
      label: '233 8th Avenue',
      areaLabel: 'Old Town, Alder Falls',
      kind: 'address',
      lat: 43.999808,
      lng: -119.99985,
    });
  });

  it.each([
    '114 OAK STREET',
    '114 oak st.',
    'Oak Street 114',
    '114 Oak St Apt 4B',
    '114 Oak St #2',
    'Flat 2, 114 Oak Street',
    '4/114 Oak Street',
    '114b Oak Street',
    '114 Oak Street, Alder Falls',
    '114 Oak Street 97001',
    '114 Oak St, Alder Falls, OR 97001, USA',
    '114 Oak Street, Alder Fa',
    '114 Oka Street',
    '114 Oak Stret',
    'Oak Ts 114',
    '114 Oak Street, Adler Falls',
    '114 oak stre',
    '114 Oak Stret, Alder Falls 97001',
  ])('is found when typed as "%s"', async query => {
    const [first] = await resolveQuery(query);

    expect(first.label).toBe('114 Oak Street');
  });

  it.each([
    ['Muhlenstrasse 107', '107 Mühlenstraße'],
    ['Muehlenstr. 107', '107 Mühlenstraße'],
    ['Mühlen Straße 107', '107 Mühlenstraße'],
    ['Mühlnstr 107', '107 Mühlenstraße'],
    ['St Ane Ln 107', '107 Saint Anne Lane'],
    ['107 penasco ln', '107 Peñasco Lane'],
    ['107 St. Anne Ln', '107 Saint Anne Lane'],
    ['233 eighth ave', '233 8th Avenue'],
    ['233 8 ave', '233 8th Avenue'],
    ['233 8t Avenue', '233 8th Avenue'],
  ])('is found in the spelling "%s"', async (query, expectedLabel) => {
    const [first] = await resolveQuery(query);

    expect(first.label).toBe(expectedLabel);
  });

  it('is corrected although its number and typo also read as a postcode and the start of a town', async () => {
    const town = { id: 1, kind: 'town', name: 'Oak Stretton', lat: 52.5, lng: -2.8, weight: 3, areaLabel: '' };
    const rows = createNameRows({ ...town, alternativeNames: [], contextKeys: [] }, 'world');
    await context.database.insertInto('gazetteerNames').values(rows).execute();

    const [first] = await resolveQuery('1837 Oak Stret');

    expect(first.label).toBe('Oak Street');
  });

  it('is chosen by its postcode among streets of a similar name', async () => {
    const [first] = await resolveQuery('114 Oak 97005');

    expect(first.label).toBe('114 Oak Road');
  });

  it('gives only the street when the number does not exist', async () => {
    const results = await resolveQuery('9999 Oak Street');

    expect(results).toMatchObject([{ label: 'Oak Street', kind: 'street' }]);
  });

  it('is placed beside the nearest known number when the number does not exist', async () => {
    const [first] = await resolveQuery('234 8th Avenue');

    expect(calculateDistanceMeters(first, { lat: 43.999808, lng: -119.99985 })).toBe(0);
  });
});

describe('a name', () => {
  it.each([
    ['broadway', 'Broadway', 'street'],
    ['5th & Oak', '5th Avenue & Oak Street', 'intersection'],
    ['corner of Main St and Broadway', 'Main Street & Broadway', 'intersection'],
    ['orchard hill', 'Orchard Hill', 'neighbourhood'],
    ['found', 'Founders Park', 'park'],
    ['farmers market', 'Alder Falls Farmers Market', 'market'],
    ['union station', 'Union Station', 'station'],
    ['97002', '97002', 'postcode'],
    ['library', 'Alder Falls Library', 'landmark'],
    ['alder falls', 'Alder Falls', 'town'],
  ])('"%s" gives %s', async (query, label, kind) => {
    const [first] = await resolveQuery(query);

    expect(first).toMatchObject({ label, kind });
  });

  it('ranks a park before the café that is named after it', async () => {
    const results = await resolveQuery('founders park');

    expect(results.map(result => result.label)).toEqual(['Founders Park', 'Founders Park Café']);
  });

  it('ranks the nearer of equal matches first', async () => {
    const [first] = await resolveQuery('114 oak', { origin: '43.986,-120.003' });

    expect(first.label).toBe('114 Oak Road');
  });
});

describe('a query without a match', () => {
  it.each([
    'xqzzvw',
    '114 Nowhere Street',
    '114 Oak Street, Boston',
    '114 Oka Stret',
    '1st Avenue & 2nd Avenue',
    '%',
    "'; --",
    '🍲',
    '1 '.repeat(99),
    'st & '.repeat(39),
  ])('"%s" gives an empty list', async query => {
    expect(await resolveQuery(query)).toEqual([]);
  });
});

describe('GET /geo/resolve', () => {
  it.each([
    [{ q: '  ' }, 'q'],
    [{ q: 'oak', origin: '91,0' }, 'origin.0'],
  ])('names the invalid field of %j', async (params, field) => {
    const customer = await createCustomer();

    const { data } = await customer.get('/geo/resolve', { params });

    expect(data.error).toMatchObject({ code: 'validation_failed', field });
  });

  it('requires a session', async () => {
    const { status } = await anonymous.get('/geo/resolve?q=oak');

    expect(status).toBe(401);
  });

  it('refuses a user who is past the rate limit', async () => {
    const customer = await createCustomer();
    await getBody(customer.get('/geo/resolve?q=oak'));
    await exhaustRateLimits();

    const { status } = await customer.get('/geo/resolve?q=oak');

    expect(status).toBe(429);
  });
});

describe('GET /geo/reverse', () => {
  it.each([
    ['the neighbourhood', '44.001,-120.001', 'Old Town'],
    ['the town beyond its neighbourhoods', '44.03,-119.96', 'Alder Falls'],
    ['nothing at sea', '0,-140', null],
  ])('names %s', async (_, position, label) => {
    const customer = await createCustomer();

    const { data } = await customer.get('/geo/reverse', { params: { position } });

    expect(data).toEqual({ label });
  });
});
