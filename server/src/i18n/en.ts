import type { Allergen, NotificationKind } from '@porchplate/contract';

// A "_chef" suffix marks the text for the order's chef. Other suffixes name a variant that notifications/presenter.ts selects.
const notifications = {
  order_requested: {
    title: 'New order from {{name}}',
    body: '{{quantity}} × {{listingName}} for {{pickupWindow}}. Can you make it?',
  },
  order_accepted: {
    title: '{{name}} accepted your order',
    body: '{{listingName}} is on for {{pickupWindow}}. Your order now shows the way there.',
  },
  order_declined: {
    title: '{{name}} can’t take your order',
    body: 'Your request for {{listingName}} was declined. There’s nothing to pay.',
  },
  order_cancelled: {
    title: 'Order cancelled',
    body: '{{name}} had to cancel your order of {{listingName}}. There’s nothing to pay.',
    body_chef: '{{name}} cancelled {{quantity}} × {{listingName}} for {{pickupWindow}}.',
    body_request_unanswered: '{{name}} didn’t answer your request for {{listingName}} in time. There’s nothing to pay.',
    body_request_unanswered_chef: 'The request from {{name}} for {{listingName}} ran out of time without an answer.',
    body_pickup_point_revoked: 'The pickup point for {{listingName}} closed, and no new one was chosen in time.',
    body_handoff_missing: 'No handoff was recorded for {{listingName}}, so we closed the order.',
    body_party_unavailable: 'The order of {{listingName}} can’t go ahead any more.',
    body_listing_removed: '{{listingName}} was taken down, so this order can’t go ahead.',
  },
  almost_ready: {
    title: 'Almost ready',
    body: '{{name}} is putting the last touches to your {{listingName}}.',
  },
  order_ready: {
    title: 'Ready for pickup',
    body: '{{name}} has your {{listingName}} ready.',
  },
  ready_time_changed: {
    title: 'New ready time',
    body: '{{name}} now expects your {{listingName}} to be ready at {{readyTime}}.',
  },
  pickup_window_changed: {
    title: 'Your pickup time changed',
    body: '{{name}} moved the pickup of {{listingName}} to {{pickupWindow}}.',
  },
  pickup_point_changed: {
    title: 'Your pickup point moved',
    body: '{{name}} moved the pickup of {{listingName}}. Check your order before you set off.',
  },
  pickup_point_revoked: {
    title: 'Don’t set off yet',
    body: '{{name}} closed the pickup point for {{listingName}}. We’ll tell you when there’s a new one.',
  },
  allergens_added: {
    title: 'Allergen alert for {{listingName}}',
    body: '{{name}} added {{allergens}} to this dish’s allergens after you ordered. Please check your order.',
    body_withdrawn: '{{name}} changed this dish’s allergens after you ordered. Please check your order.',
  },
  pickup_reminder: {
    title: 'Your pickup is coming up',
    body: 'Collect {{listingName}} from {{name}} on {{pickupWindow}}.',
  },
  nearby: {
    title: 'You’re nearly there',
    title_chef: '{{name}} is nearby',
    body: 'Check in when you arrive, so {{name}} knows you’re here.',
    body_chef: 'Time to get {{quantity}} × {{listingName}} ready to hand over.',
  },
  checked_in: {
    title: '{{name}} is here',
    body: 'Checked in to collect {{quantity}} × {{listingName}}.',
  },
  handed_over: {
    title: 'Enjoy your {{listingName}}',
    body: '{{name}} marked your order as handed over. Please confirm that you collected it.',
  },
  no_show: {
    title: 'Pickup missed',
    body: 'The pickup time for {{listingName}} passed without a check-in, so we closed the order.',
    body_chef: '{{name}} didn’t check in for {{listingName}}, so we closed the order.',
  },
  message: {
    title: 'Message from {{name}}',
    body: 'There’s a new message in your chat about {{listingName}}.',
  },
  verification_approved: {
    title: 'Pickup point verified',
    body: 'Dishes at “{{pickupLabel}}” now show the verified location badge.',
  },
  verification_rejected: {
    title: 'We couldn’t verify your pickup point',
    body: 'Open “{{pickupLabel}}” to see why and send a new photo.',
  },
  listing_removed: {
    title: 'A dish was taken down',
    body: 'A moderator removed {{listingName}} after a report.',
  },
  followed_chef_update: {
    title: '{{name}} is cooking',
    body: '{{listingName}} has new pickup times. Take a look.',
  },
} satisfies Record<NotificationKind, Record<string, string>>;

const allergens: Record<Allergen, string> = {
  celery: 'celery',
  gluten: 'gluten',
  crustaceans: 'crustaceans',
  eggs: 'eggs',
  fish: 'fish',
  lupin: 'lupin',
  milk: 'milk',
  molluscs: 'molluscs',
  mustard: 'mustard',
  peanuts: 'peanuts',
  sesame: 'sesame',
  soy: 'soy',
  sulphites: 'sulphites',
  tree_nuts: 'tree nuts',
};

export const en = {
  deletedUser: 'A former member',
  notifications,
  allergens,
  signInMail: {
    subject: '{{code}} is your Porchplate code',
    heading: 'Your sign-in code',
    body: 'Enter this code in Porchplate to sign in.',
    note: 'It works once, for the next {{lifetimeMinutes}} minutes. We’ll never ask you to share it.',
    footer: 'Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in without it.',
  },
  notificationMail: {
    note: 'Open Porchplate for the details.',
    footer: 'You can choose which updates we send in Porchplate, under Profile, then Settings.',
  },
};
