import type { Language } from '@porchplate/contract';
import * as errors from '../api/strings';
import * as map from '../components/map/strings';
import * as auth from '../features/auth/strings';
import * as chat from '../features/chat/strings';
import * as chefs from '../features/chefs/strings';
import * as dashboard from '../features/dashboard/strings';
import * as discover from '../features/discover/strings';
import * as handoff from '../features/handoff/strings';
import * as inbox from '../features/inbox/strings';
import * as listingEditor from '../features/listingEditor/strings';
import * as listings from '../features/listings/strings';
import * as moderation from '../features/moderation/strings';
import * as orders from '../features/orders/strings';
import * as pickupPoints from '../features/pickupPoints/strings';
import * as profile from '../features/profile/strings';
import * as ratings from '../features/ratings/strings';
import * as safety from '../features/safety/strings';
import * as settings from '../features/settings/strings';
import * as shares from '../features/shares/strings';
import * as tracking from '../features/tracking/strings';
import * as common from './strings';

// Each directory keeps its texts in strings.ts. The Spanish texts are model-made translations.
const STRINGS_BY_PREFIX = {
  common,
  errors,
  map,
  auth,
  profile,
  settings,
  inbox,
  discover,
  listings,
  orders,
  chefs,
  tracking,
  chat,
  shares,
  dashboard,
  handoff,
  pickupPoints,
  listingEditor,
  ratings,
  safety,
  moderation,
};

export type Translation = { [Prefix in keyof typeof STRINGS_BY_PREFIX]: (typeof STRINGS_BY_PREFIX)[Prefix]['en'] };

export function getTranslation(language: Language): Translation {
  const entries = Object.entries(STRINGS_BY_PREFIX).map(([prefix, strings]) => [prefix, strings[language]]);
  return Object.fromEntries(entries);
}
