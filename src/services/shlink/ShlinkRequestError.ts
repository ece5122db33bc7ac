import type { ShlinkError } from '../../types/errors';

/** It has no `cause`, because an axios error holds the request headers and with them the API key. */
export class ShlinkRequestError extends Error {
  constructor(readonly details: ShlinkError) {
    super(`Shlink request failed: ${details.kind}`);
    this.name = 'ShlinkRequestError';
  }
}
