import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createOrderInStatus, readOrder } from '../../../test/factories/orders';
import { createRatedChef, createRatedOrder, postRating } from '../../../test/factories/trust';

describe('POST /orders/:id/rating', () => {
  it("shows the comment on the chef's profile", async () => {
    const { chef, customer } = await createRatedOrder({ stars: 4, comment: ' Still warm. ' });

    const profile = await getBody(customer.get(`/chefs/${chef.id}`));

    expect(profile.recentRatings).toMatchObject([
      { stars: 4, comment: 'Still warm.', authorName: 'Sam', listingName: 'Lasagne' },
    ]);
  });

  it('gives the order its stars and a new version', async () => {
    const { customer, order } = await createRatedOrder({ stars: 3 });

    expect(await readOrder(customer, order)).toMatchObject({ ratingStars: 3, version: order.version + 1 });
  });

  it.each([
    [[[5], [4]], null],
    [[[5], [4], [4]], { average: 4.3, count: 3 }],
  ])('turns the stars %j into the average %j', async (starsByCustomer, expectedRating) => {
    const { chef } = await createRatedChef(starsByCustomer);

    expect((await getBody(chef.get('/me'))).rating).toEqual(expectedRating);
  });

  it('is refused before the order is completed', async () => {
    const { customer, order } = await createOrderInStatus('handed_over');

    expect((await postRating(customer, order)).data.error.code).toBe('invalid_transition');
  });

  it('accepts one of two simultaneous ratings', async () => {
    const { customer, order } = await createOrderInStatus('completed');

    const responses = await Promise.all([postRating(customer, order), postRating(customer, order)]);

    expect(responses.map(response => response.data.error?.code).toSorted()).toEqual(['already_rated', undefined]);
  });

  it.each([0, 6, 4.5])('refuses %s stars', async stars => {
    const { customer, order } = await createOrderInStatus('completed');

    expect((await postRating(customer, order, { stars })).data.error.field).toBe('stars');
  });
});
