import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@porchplate/contract';
import { z } from 'zod';

export type RequestErrorCode = ErrorCode | 'offline' | 'network_error';

export interface RequestError {
  code: RequestErrorCode;
  /** Dotted path of the input that the server rejected. */
  field?: string;
}

const requestErrorSchema = z.object({
  code: z.enum([...(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]), 'offline', 'network_error']),
  field: z.string().optional(),
});

/** Narrows a caught value. Anything else than a known refusal, such as a proxy's error page, is an internal_error. */
export function toRequestError(error: unknown): RequestError {
  return requestErrorSchema.safeParse(error).data ?? { code: 'internal_error' };
}
