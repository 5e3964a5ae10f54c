import { z } from 'zod';

/** Every API error code with its HTTP status. The app has a translated sentence for each. */
export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  invalid_code: 401,
  forbidden: 403,
  profile_required: 403,
  account_suspended: 403,
  own_listing: 403,
  own_case: 403,
  not_found: 404,
  sold_out: 409,
  price_changed: 409,
  ordering_closed: 409,
  quantity_limit_exceeded: 409,
  request_limit_exceeded: 409,
  idempotency_key_reused: 409,
  invalid_transition: 409,
  has_open_orders: 409,
  portions_below_taken: 409,
  pickup_point_revoked: 409,
  listing_removed: 409,
  coordinates_changed: 409,
  already_decided: 409,
  already_rated: 409,
  chat_closed: 409,
  share_ended: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  unsupported_media_type: 415,
  route_not_found: 422,
  rate_limited: 429,
  internal_error: 500,
  routing_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
    message: z.string(),
    /** Dotted path of the rejected input, such as "windows.0.startsAt". */
    field: z.string().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
