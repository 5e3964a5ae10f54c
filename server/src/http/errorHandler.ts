import { ERROR_STATUS_BY_CODE, type ErrorCode, type ErrorResponse } from '@porchplate/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, createValidationError } from '../infrastructure/apiError';
import { isTransientDatabaseError } from '../infrastructure/database';
import { describeError } from '../infrastructure/errorLog';

const UNAVAILABLE_RETRY_AFTER_SEC = 1;

const CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return createValidationError(field, issue.message ?? 'is invalid');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(CODE_BY_FRAMEWORK_STATUS[error.statusCode] ?? 'validation_failed', error.message);
  }
  if (error.code === 'FST_ERR_HANDLER_TIMEOUT' || isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'the request timed out or lost the database', {
      retryAfterSec: UNAVAILABLE_RETRY_AFTER_SEC,
    });
  }
  return new ApiError('internal_error', 'the request failed on the server');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApiError(error);
  const statusCode = ERROR_STATUS_BY_CODE[code];
  if (statusCode >= 500 && !(error instanceof ApiError)) {
    request.log.error(describeError(error), 'request failed');
  }
  if (details.retryAfterSec !== undefined) {
    reply.header('retry-after', details.retryAfterSec);
  }
  const body: ErrorResponse = { error: { code, message, field: details.field } };
  reply.status(statusCode).send(body);
}
