import type { AuthTables } from '../modules/auth/tables';
import type { BlockTables } from '../modules/blocks/tables';
import type { ChefTables } from '../modules/chefs/tables';
import type { DiscoverTables } from '../modules/discover/tables';
import type { GeocodingTables } from '../modules/geocoding/tables';
import type { ListingTables } from '../modules/listings/tables';
import type { MessageTables } from '../modules/messages/tables';
import type { ModerationTables } from '../modules/moderation/tables';
import type { NotificationTables } from '../modules/notifications/tables';
import type { OrderTables } from '../modules/orders/tables';
import type { PhotoTables } from '../modules/photos/tables';
import type { PickupPointTables } from '../modules/pickupPoints/tables';
import type { RatingTables } from '../modules/ratings/tables';
import type { ReportTables } from '../modules/reports/tables';
import type { ShareTables } from '../modules/shares/tables';
import type { UserTables } from '../modules/users/tables';
import type { RateLimitTables } from './rateLimit';

export type Tables = AuthTables &
  BlockTables &
  ChefTables &
  DiscoverTables &
  GeocodingTables &
  ListingTables &
  MessageTables &
  ModerationTables &
  NotificationTables &
  OrderTables &
  PhotoTables &
  PickupPointTables &
  RateLimitTables &
  RatingTables &
  ReportTables &
  ShareTables &
  UserTables;
