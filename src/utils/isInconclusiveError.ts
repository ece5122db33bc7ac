import type { ShlinkError } from '../types/errors';

/** Whether the server may have committed the write that failed with `error`. */
export function isInconclusiveError(error: ShlinkError): boolean {
  if (error.kind === 'unreachable') {
    return error.cause !== 'offline';
  }
  return error.kind === 'serverError' || error.kind === 'invalidResponse';
}
