/** The HTTP status of each error code that any route can return. */
export const COMMON_ERROR_STATUSES = {
  invalid_request: 400,
  /** `details.reason` is `unknown` for a token that was never revoked, as after a database restore. */
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
