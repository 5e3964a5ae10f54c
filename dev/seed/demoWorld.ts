import type { Listing, Page } from '@porchplate/contract';
import { getDemoEmail } from './demoAccounts';
import { DEMO_CHEFS } from './demoChefs';
import { signInUser, type SeedUser } from './seedClient';

export const DEMO_CUSTOMER_NAMES = [
  'Sam',
  'Dana',
  'Theo',
  'Imani',
  'Jonas',
  'Wen',
  'Carla',
  'Noor',
  'Felix',
  'Ada',
  'Morgan',
];

/** The demo users, signed in, by display name. */
export interface DemoWorld {
  userIds: string[];
  getUser(displayName: string): SeedUser;
  /** The chef's dish with the windows that can be ordered at the given time. */
  findListing(chefName: string, dishName: string, now: Date): Promise<Listing | undefined>;
}

export async function signInDemoWorld(serverUrl: string): Promise<DemoWorld> {
  const names = [...DEMO_CHEFS.map(chef => chef.displayName), ...DEMO_CUSTOMER_NAMES];
  const users = await Promise.all(names.map(name => signInUser(serverUrl, getDemoEmail(name))));
  const getUser = (displayName: string): SeedUser => users[names.indexOf(displayName)]!;

  return {
    userIds: users.map(user => user.id),
    getUser,
    async findListing(chefName, dishName, now) {
      const { data: page } = await getUser(chefName).api.get<Page<Listing>>('/me/listings');
      const listing = page.items.find(item => item.name === dishName && item.published && item.location);
      return (
        listing && { ...listing, windows: listing.windows.filter(window => new Date(window.orderingClosesAt) > now) }
      );
    },
  };
}
