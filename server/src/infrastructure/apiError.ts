import type { ErrorCode } from '@porchplate/contract';

interface ApiErrorDetails {
  field?: string;
  retryAfterSec?: number;
}

/** A refusal that the caller receives as {error: {code, message, field}}. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** Also the answer for a resource that exists and that the caller may not see. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist`);
}

export function createValidationError(field: string, requirement: string): ApiError {
  return new ApiError('validation_failed', `${field}: ${requirement}`, { field });
}
