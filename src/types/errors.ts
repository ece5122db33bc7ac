/** Every way in which a server request can fail. It is serializable and holds no request data. */
export type ShlinkError =
  /** The caller aborted the request, or the active server changed. Never shown. */
  | { kind: 'cancelled' }
  /** No response. A write may still have been committed, unless the phone was `offline` and sent nothing. */
  | { kind: 'unreachable'; cause: 'timeout' | 'network' | 'offline' }
  | { kind: 'keyRejected' }
  /** The keychain has no readable item for the server. */
  | { kind: 'credentialsMissing' }
  /** A 3xx response, usually from an authentication proxy. */
  | { kind: 'redirected' }
  /** A response that is not the expected JSON, such as an HTML page or a truncated body. */
  | { kind: 'invalidResponse' }
  /** A 404 from Shlink's unknown-route handler or from a proxy. It says nothing about a link. */
  | { kind: 'routeNotFound' }
  | { kind: 'rateLimited' }
  | { kind: 'serverError' }
  /** The health endpoint reports `fail`: Shlink runs but cannot reach its database. */
  | { kind: 'serverUnhealthy' }
  | { kind: 'unsupportedVersion'; version: string }
  | { kind: 'linkNotFound' }
  /** The short code collides with another REST route, so no request can address the link. */
  | { kind: 'linkNotAddressable' }
  | { kind: 'slugTaken' }
  /** `fields` holds Shlink's names of the rejected fields, such as `longUrl`. */
  | { kind: 'invalidData'; fields: string[] }
  /** The server refuses to delete links with at least `threshold` visits. */
  | { kind: 'deletionRefused'; threshold: number }
  | { kind: 'tagNotFound' }
  | { kind: 'tagConflict' }
  | { kind: 'tagOperationForbidden' };

export type Result<Value, Failure = ShlinkError> = { ok: true; value: Value } | { ok: false; error: Failure };
