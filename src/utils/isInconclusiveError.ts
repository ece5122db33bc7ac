import type { ShlinkError } from '../types/errors';

/** Whether the server may have committed the write that failed with `error`. */
export function isInconclusiveError({ kind }: ShlinkError): boolean {
  return kind === 'unreachable' || kind === 'serverError' || kind === 'invalidResponse';
}
