import {ApiError} from '../api_error.js';

const CODE_BY_FASTIFY_STATUS = {
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode < 500) {
    const code = CODE_BY_FASTIFY_STATUS[error.statusCode] ?? 'invalid_request';
    return new ApiError(code, error.message, {field: 'request'});
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Omits the other properties of `error`: pg's `detail` quotes row values. */
export function logError(logger, error, message) {
  const {code, stack} = error.cause ?? error;
  logger.error({code, stack}, message);
}

export function handleError(error, request, reply) {
  const {status, body} = toApiError(error);
  if (status >= 500) {
    logError(request.log, error, body.code);
  }
  if (body.retryAfterSeconds) {
    reply.header('Retry-After', body.retryAfterSeconds);
  }
  return reply.code(status).send(body);
}

export function handleNotFound() {
  throw new ApiError('not_found', 'No route matches this method and path');
}
