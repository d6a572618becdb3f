/**
 * A failed request. `status` is undefined when no valid reply arrived. The
 * other fields come from the server's error `body`, which a proxy may replace.
 */
export class SyncApiError extends Error {
  constructor(message, {status, body} = {}) {
    super(body?.message ?? message);
    this.name = 'SyncApiError';
    this.status = status;
    this.code = body?.code;
    this.field = body?.field;
    this.noteIds = body?.noteIds;
    this.retryAfterSeconds = body?.retryAfterSeconds;
  }
}
