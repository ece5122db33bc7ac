import type { Result } from '../../types/errors';
import { ShlinkRequestError } from './ShlinkRequestError';

/** Turns a failed request into a value. Any other exception is a programming error and propagates. */
export async function settleRequest<Value>(request: () => Promise<Value>): Promise<Result<Value>> {
  try {
    return { ok: true, value: await request() };
  } catch (error) {
    if (error instanceof ShlinkRequestError) {
      return { ok: false, error: error.details };
    }
    throw error;
  }
}
