import { classifyErrorResponse } from './classifyErrorResponse';
import { healthResponseSchema, type ResponseSchema } from './responseSchemas';
import type { ShlinkResponse } from './sendRequest';
import { ShlinkRequestError } from './ShlinkRequestError';

export function readBody<Output>(response: ShlinkResponse, schema: ResponseSchema<Output>): Output {
  if (response.status >= 300) throw new ShlinkRequestError(classifyErrorResponse(response));

  const result = schema.safeParse(response.body);
  if (!result.success) throw new ShlinkRequestError({ kind: 'invalidResponse' });
  return result.data;
}

/** Any other success status comes from another route or from a proxy, and confirms nothing. */
export function assertNoContent(response: ShlinkResponse): void {
  if (response.status !== 204) throw new ShlinkRequestError(classifyErrorResponse(response));
}

export function readHealth(response: ShlinkResponse): { version: string } {
  // The health request carries no API key, so only an authentication proxy can refuse it.
  if (response.status === 401 || response.status === 403) {
    throw new ShlinkRequestError({ kind: 'redirected' });
  }
  if (healthResponseSchema.safeParse(response.body).data?.status === 'fail') {
    throw new ShlinkRequestError({ kind: 'serverUnhealthy' });
  }
  return { version: readBody(response, healthResponseSchema).version };
}
