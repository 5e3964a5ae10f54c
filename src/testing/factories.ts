import type {
  Listing,
  ListingCard,
  Notification,
  Order,
  PickupPoint,
  PickupWindow,
  User,
  UserSummary,
} from '@porchplate/contract';

/** The fake clock's time: Friday, 5:00 PM in TIME_ZONE. */
export const NOW = new Date('2027-01-15T17:00:00-08:00');
export const TIME_ZONE = 'America/Los_Angeles';

export const PIN = { lat: 44.009, lng: -120 };
/** One kilometre south of PIN. */
export const POSITION = { lat: 44, lng: -120, accuracyMeters: 10 };

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildUserSummary(fields = {}): UserSummary {
  return { id: 'chef-1', displayName: 'Priya', photoUrl: null, badges: [], rating: null, ...fields };
}

export function buildUser(fields = {}): User {
  return {
    ...buildUserSummary(),
    id: 'customer-1',
    displayName: 'Sam',
    email: 'sam@example.com',
    photoId: null,
    isChef: false,
    isModerator: false,
    bio: '',
    paymentMethods: [],
    language: 'en',
    hourCycle: 'h12',
    notificationSettings: { orders: true, arrivals: true, messages: true, followedChefs: true },
    createdAt: '2026-11-01T12:00:00Z',
    ...fields,
  };
}

export function buildChefUser(fields = {}): User {
  return buildUser({ id: 'chef-1', displayName: 'Priya', email: 'priya@example.com', isChef: true, ...fields });
}

export function buildWindow(fields = {}): PickupWindow {
  return {
    id: 'window-1',
    startsAt: '2027-01-15T17:30:00-08:00',
    endsAt: '2027-01-15T19:00:00-08:00',
    orderingClosesAt: '2027-01-15T19:00:00-08:00',
    portions: 10,
    remainingPortions: 5,
    ...fields,
  };
}

export function buildPickupPoint(fields = {}): PickupPoint {
  return {
    id: 'point-1',
    label: 'Side gate',
    instructions: 'Ring the top bell',
    ...PIN,
    precisionMode: 'after_accept',
    timeZone: TIME_ZONE,
    verification: 'none',
    verificationPhotoUrl: null,
    rejectionReason: null,
    published: true,
    revokedAt: null,
    listingCount: 1,
    openOrderCount: 0,
    createdAt: '2026-11-01T12:00:00Z',
    ...fields,
  };
}

function buildListingSummary() {
  return {
    id: 'listing-1',
    name: 'Lasagne',
    description: 'Slow ragù and fresh pasta.',
    photoUrl: null,
    priceMinor: 1250,
    currency: 'USD',
    allergens: null,
    dietaryTags: [],
    chef: buildUserSummary(),
    pickupLabel: 'Side gate',
    timeZone: TIME_ZONE,
    location: { precision: 'approximate', lat: 44.01, lng: -120.001 },
  };
}

export function buildListingCard(fields = {}): ListingCard {
  return { ...buildListingSummary(), distanceMeters: 1100, nextWindow: buildWindow(), ...fields };
}

export function buildListing(fields = {}): Listing {
  return {
    ...buildListingSummary(),
    photoId: null,
    published: true,
    isRemoved: false,
    pickupPointId: 'point-1',
    pickupInstructions: null,
    orderCutoffMinutes: null,
    preparationMinutes: null,
    maxQuantity: null,
    paymentMethods: ['cash'],
    isChefFollowed: false,
    windows: [buildWindow()],
    createdAt: '2026-11-01T12:00:00Z',
    ...fields,
  };
}

/** An accepted order of buildUser from buildChefUser. */
export function buildOrder(fields = {}): Order {
  const { startsAt, endsAt } = buildWindow();
  const createdAt = '2027-01-15T16:40:00-08:00';
  return {
    id: 'order-1',
    version: 2,
    status: 'accepted',
    listingId: 'listing-1',
    windowId: 'window-1',
    customer: buildUserSummary({ id: 'customer-1', displayName: 'Sam' }),
    chef: buildUserSummary(),
    listingName: 'Lasagne',
    photoUrl: null,
    priceMinor: 1250,
    currency: 'USD',
    quantity: 2,
    paymentMethods: ['cash'],
    allergens: null,
    addedAllergens: [],
    dietaryTags: [],
    note: '',
    pickupCode: 'K7M2',
    startsAt,
    endsAt,
    timeZone: TIME_ZONE,
    pickupPointId: 'point-1',
    pickupLabel: 'Side gate',
    isPickupPointRevoked: false,
    pickupLocation: { ...PIN, instructions: 'Ring the top bell' },
    approximateLocation: null,
    responseDeadline: null,
    readyAt: '2027-01-15T18:10:00-08:00',
    checkedInAt: null,
    customerEtaSec: null,
    handoffPhotoUrl: null,
    chefConfirmedAt: null,
    customerConfirmedAt: null,
    statusChanges: [{ status: 'requested', actor: 'customer', reason: null, createdAt }],
    shares: [],
    unreadMessageCount: 0,
    ratingStars: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function buildNotification(fields = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'order_accepted',
    title: 'Order accepted',
    body: 'Priya accepted your order.',
    target: { type: 'order', id: 'order-1' },
    isRead: false,
    createdAt: NOW.toISOString(),
    ...fields,
  };
}
