import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createRatedChef, listItems } from '../../../test/factories/trust';
import { createChef, createModerator } from '../../../test/factories/users';

function buildSingleRatings(customerCount: number, stars: number) {
  return Array.from({ length: customerCount }, () => [stars]);
}

function getBadgePath(user, badge: string) {
  return `/moderation/users/${user.id}/badges/${badge}`;
}

describe('badges', () => {
  it('shows a granted badge on the profile', async () => {
    const [moderator, chef] = await Promise.all([createModerator(), createChef()]);

    await moderator.put(getBadgePath(chef, 'verified_id'));

    expect((await getBody(chef.get('/me'))).badges).toEqual(['verified_id']);
  });

  it('withdraws one badge and keeps the other', async () => {
    const [moderator, chef] = await Promise.all([createModerator(), createChef()]);
    await Promise.all(['verified_id', 'top_rated'].map(badge => moderator.put(getBadgePath(chef, badge))));

    await moderator.delete(getBadgePath(chef, 'verified_id'));

    expect((await getBody(chef.get('/me'))).badges).toEqual(['top_rated']);
  });

  it('logs each change once, newest first', async () => {
    const [moderator, chef] = await Promise.all([createModerator(), createChef()]);
    await moderator.put(getBadgePath(chef, 'top_rated'));
    await moderator.put(getBadgePath(chef, 'top_rated'));

    await moderator.delete(getBadgePath(chef, 'top_rated'));

    expect(await listItems(moderator, '/moderation/decisions')).toMatchObject([
      { action: 'withdraw_badge', badge: 'top_rated' },
      { action: 'grant_badge', badge: 'top_rated' },
    ]);
  });

  it.each(['put', 'delete'])("refuses to %s the moderator's own badge", async method => {
    const moderator = await createModerator();

    expect((await moderator[method](getBadgePath(moderator, 'verified_id'))).data.error.code).toBe('own_case');
  });

  it('refuses to grant verified_location', async () => {
    const [moderator, chef] = await Promise.all([createModerator(), createChef()]);

    expect((await moderator.put(getBadgePath(chef, 'verified_location'))).status).toBe(400);
  });
});

describe('the top_rated proposal', () => {
  it.each([
    ['10 raters who average 4.7', [...buildSingleRatings(7, 5), ...buildSingleRatings(3, 4)], [10]],
    ['10 raters who average 4.6', [...buildSingleRatings(6, 5), ...buildSingleRatings(4, 4)], []],
    ['10 ratings from 9 raters', [[5, 5], ...buildSingleRatings(8, 5)], []],
    [
      'an average that one regular carries',
      [[5, 5, 5, 5, 5], ...buildSingleRatings(5, 5), ...buildSingleRatings(4, 4)],
      [],
    ],
  ])('for %s', async (_description, starsByCustomer, expectedRaterCounts) => {
    await createRatedChef(starsByCustomer);

    const proposals = await listItems(await createModerator(), '/moderation/badge-proposals');

    expect(proposals.map(proposal => proposal.raterCount)).toEqual(expectedRaterCounts);
  });

  it.each([
    ['granted', ['put']],
    ['withdrawn', ['put', 'delete']],
  ])('ends once the badge was %s', async (_description, methods) => {
    const [moderator, { chef }] = await Promise.all([createModerator(), createRatedChef(buildSingleRatings(10, 5))]);

    for (const method of methods) {
      await moderator[method](getBadgePath(chef, 'top_rated'));
    }

    expect(await listItems(moderator, '/moderation/badge-proposals')).toEqual([]);
  });
});

describe('the user search', () => {
  it.each([
    ['JOSE', ['José 100%']],
    ['%', ['José 100%']],
    ['_', []],
    ['\\', []],
    ['Morgan', []],
  ])('for "%s" finds %j', async (q, expectedNames) => {
    const [moderator] = await Promise.all([createModerator(), createChef({ displayName: 'José 100%' }), createChef()]);

    const users = await listItems(moderator, '/moderation/users', { q });

    expect(users.map(user => user.displayName)).toEqual(expectedNames);
  });

  it('finds a whole e-mail address in any letter case', async () => {
    const [moderator, chef] = await Promise.all([createModerator(), createChef()]);

    expect(await listItems(moderator, '/moderation/users', { q: chef.email.toUpperCase() })).toMatchObject([
      { id: chef.id },
    ]);
  });
});
