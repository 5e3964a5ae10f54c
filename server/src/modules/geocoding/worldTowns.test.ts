import { beforeAll, describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { resolveQuery } from '../../../test/factories/region';
import { createCustomer } from '../../../test/factories/users';
import { context } from '../../../test/testServer';
import { importWorldTowns } from '../../region/gazetteerStore';

beforeAll(() => importWorldTowns(context.config.databaseUrl));

describe('with no region imported', () => {
  it.each([
    ['new york', 'New York City', 'New York, United States'],
    ['sao paulo', 'São Paulo', 'Brazil'],
    ['koeln', 'Köln', 'Germany'],
    ['München', 'Munich', 'Germany'],
    ['saint louis', 'St. Louis', 'Missouri, United States'],
    ['barcel', 'Barcelona', 'Spain'],
    ['chicgao', 'Chicago', 'Illinois, United States'],
    ['Paris, Texas', 'Paris', 'Texas, United States'],
    ['valencia españa', 'Valencia', 'Spain'],
    ['100 mile house', '100 Mile House', 'British Columbia, Canada'],
    ['10115 Berlin', 'Berlin', 'Germany'],
  ])('"%s" gives %s, %s', async (query, label, areaLabel) => {
    const [first] = await resolveQuery(query);

    expect(first).toMatchObject({ label, areaLabel, kind: 'town' });
  });

  it('ranks a nearby town before a larger one of the same name', async () => {
    const [first] = await resolveQuery('portland', { origin: '43.66,-70.26' });

    expect(first.areaLabel).toBe('Maine, United States');
  });

  it("names the country in the caller's language", async () => {
    const customer = await createCustomer();
    await getBody(customer.patch('/me/settings', { language: 'es' }));

    const { data } = await customer.get('/geo/resolve?q=berlin');

    expect(data.items[0].areaLabel).toBe('Alemania');
  });

  it.each(['asdfgh', 'qwerty', '12 Berlin Street', 'Berlin, Narnia'])('"%s" gives an empty list', async query => {
    expect(await resolveQuery(query)).toEqual([]);
  });

  it('names the town at a position', async () => {
    const customer = await createCustomer();

    const { data } = await customer.get('/geo/reverse?position=45.76,4.84');

    expect(data.label).toBe('Lyon');
  });
});
