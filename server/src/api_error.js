const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_reset_code: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  // Not 401, which makes the app end its session.
  invalid_password: 403,
  not_found: 404,
  email_taken: 409,
  conflicts_too_large: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  note_limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
};

/** An error whose `code`, `message` and `details` are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = STATUS_BY_CODE[code];
    this.body = {code, message, ...details};
  }
}

/** `issue` is a zod issue; `details` are added to the reply. */
export function createValidationError({path, message}, details) {
  const field = path.join('.') || 'request';
  return new ApiError('invalid_request', `${field}: ${message}`, {
    field,
    ...details,
  });
}

export function parseInput(schema, input) {
  const {data, error} = schema.safeParse(input);
  if (error) {
    throw createValidationError(error.issues[0]);
  }
  return data;
}
