import { describe, expect, it } from 'vitest';
import { createListingAtDistance, listDiscoverNames, searchDiscover } from '../../../test/factories/discover';
import { buildWindow, createPublishedListing, TOKYO } from '../../../test/factories/listings';
import { createCustomer } from '../../../test/factories/users';

describe('the pickup time filter, at 12:00 on 1 March in London', () => {
  it.each([
    ['now', '2027-03-01T11:57:00Z', '2027-03-01T12:30:00Z', ['Lasagne']],
    ['now', '2027-03-01T13:00:00Z', '2027-03-01T14:00:00Z', ['Lasagne']],
    ['now', '2027-03-01T13:01:00Z', '2027-03-01T14:00:00Z', []],
    ['today', '2027-03-01T23:00:00Z', '2027-03-02T01:00:00Z', ['Lasagne']],
    ['today', '2027-03-02T00:00:00Z', '2027-03-02T01:00:00Z', []],
    ['tomorrow', '2027-03-01T23:00:00Z', '2027-03-02T01:00:00Z', ['Lasagne']],
    ['tomorrow', '2027-03-01T23:00:00Z', '2027-03-02T00:00:00Z', []],
    ['tomorrow', '2027-03-03T00:00:00Z', '2027-03-03T01:00:00Z', []],
    [undefined, '2027-06-01T12:00:00Z', '2027-06-01T13:00:00Z', ['Lasagne']],
  ])('%s with a window from %s to %s finds %j', async (pickupTime, startsAt, endsAt, expectedNames) => {
    await createPublishedListing({ windowFields: { startsAt, endsAt } });

    expect(await listDiscoverNames(await createCustomer(), { pickupTime })).toEqual(expectedNames);
  });

  it('counts days at the origin', async () => {
    const windowFields = { startsAt: '2027-03-01T16:00:00Z', endsAt: '2027-03-01T17:00:00Z' };
    await createPublishedListing({ pointFields: TOKYO, windowFields });

    expect(await listDiscoverNames(await createCustomer(), { ...TOKYO, pickupTime: 'tomorrow' })).toEqual(['Lasagne']);
  });

  it('puts the matching window on the card', async () => {
    const tomorrowWindow = buildWindow({ startsAt: '2027-03-02T18:00:00Z', endsAt: '2027-03-02T19:00:00Z' });
    await createPublishedListing({ listingFields: { windows: [buildWindow(), tomorrowWindow] } });

    const response = await searchDiscover(await createCustomer(), { pickupTime: 'tomorrow' });

    expect(response.data.items[0].nextWindow.startsAt).toBe('2027-03-02T18:00:00.000+00:00');
  });
});

describe('the allergen and dietary filters', () => {
  it('hides listings with peanuts and listings with no declaration when peanuts are excluded', async () => {
    await createListingAtDistance(100, { name: 'Satay', allergens: ['peanuts', 'soy'] });
    await createListingAtDistance(200, { name: 'Undeclared', allergens: null });
    await createListingAtDistance(300, { name: 'Declares none', allergens: [] });
    await createListingAtDistance(400, { name: 'Cheesecake', allergens: ['milk'] });

    const names = await listDiscoverNames(await createCustomer(), { excludeAllergens: 'peanuts' });

    expect(names).toEqual(['Declares none', 'Cheesecake']);
  });

  it('keeps undeclared listings when the list of excluded allergens is empty', async () => {
    await createPublishedListing({ listingFields: { allergens: null } });

    expect(await listDiscoverNames(await createCustomer(), { excludeAllergens: '' })).toEqual(['Lasagne']);
  });

  it.each([
    ['vegetarian', ['Dal', 'Paneer']],
    ['vegan', ['Dal']],
    ['vegetarian,halal', ['Paneer']],
  ])('dietaryTags=%s finds %j', async (dietaryTags, expectedNames) => {
    await createListingAtDistance(100, { name: 'Dal', dietaryTags: ['vegan'] });
    await createListingAtDistance(200, { name: 'Paneer', dietaryTags: ['vegetarian', 'halal'] });
    await createListingAtDistance(300, { name: 'Kebab', dietaryTags: ['halal'] });

    expect(await listDiscoverNames(await createCustomer(), { dietaryTags })).toEqual(expectedNames);
  });
});

describe('search', () => {
  it.each([
    ['another case', 'LASAGNE', 'Lasagne'],
    ['no accents', 'creme brulee', 'Crème brûlée'],
    ['extra accents', 'phở', 'Pho'],
    ['a prefix', 'lasa', 'Lasagne'],
    ['a missing letter', 'piza', 'Pizza'],
    ['an extra letter', 'currry', 'Chicken curry'],
    ['a wrong letter', 'lasagna', 'Lasagne'],
    ['transposed letters', 'chikcen', 'Chicken curry'],
    ['words in another order', 'curry chicken', 'Chicken curry'],
    ['another apostrophe', 'shepherd’s', "Shepherd's pie"],
    ['Cyrillic', 'борщ', 'Борщ'],
    ['operator characters', "pie & !(:* \\ '", 'Apple pie'],
    ["the chef's name", 'pirya', 'Dal'],
    ['both the listing and the chef', 'priya dal', 'Dal'],
    ['only spaces', '  ', 'Dal'],
  ])('matches a query with %s', async (_description, q, name) => {
    await createPublishedListing({ listingFields: { name } });

    expect(await listDiscoverNames(await createCustomer(), { q })).toEqual([name]);
  });

  it.each([
    ['sushi', 'Lasagne'],
    ['beef', 'Beet salad'],
    ['lamb curry', 'Chicken curry'],
    ['%', 'Lasagne'],
  ])('does not match "%s" to %s', async (q, name) => {
    await createPublishedListing({ listingFields: { name } });

    expect(await listDiscoverNames(await createCustomer(), { q })).toEqual([]);
  });

  it('combines with the other filters', async () => {
    await createListingAtDistance(100, { name: 'Peanut curry', allergens: ['peanuts'] });
    await createListingAtDistance(200, { name: 'Green curry', allergens: [] });
    await createListingAtDistance(300, { name: 'Dal', allergens: [] });

    const names = await listDiscoverNames(await createCustomer(), { q: 'curry', excludeAllergens: 'peanuts' });

    expect(names).toEqual(['Green curry']);
  });
});
