import { STATUS_CODES } from 'node:http';

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

const PROBLEM_TITLES: Record<string, string> = {
  'invalid-data': 'Invalid data',
  'non-unique-slug': 'Invalid custom slug',
  'malformed-request-body': 'Malformed request body',
  'missing-authentication': 'Invalid authorization',
  'invalid-api-key': 'Invalid API key',
  'forbidden-tag-operation': 'Forbidden tag operation',
  'short-url-not-found': 'Short URL not found',
  'tag-not-found': 'Tag not found',
  'tag-conflict': 'Tag conflict',
  'invalid-short-url-deletion': 'Cannot delete short URL',
};

export const NO_CONTENT_REPLY: Reply = { status: 204, headers: {}, body: '' };

export function createJsonReply(value: unknown, status = 200, contentType = 'application/json'): Reply {
  return { status, headers: { 'Content-Type': contentType }, body: JSON.stringify(value) };
}

export function createHtmlReply(status: number, heading = STATUS_CODES[status] ?? 'Error'): Reply {
  return {
    status,
    headers: { 'Content-Type': 'text/html; charset=utf-8' },
    body: `<!doctype html><html lang="en"><head><title>${heading}</title></head><body><h1>${heading}</h1></body></html>`,
  };
}

export function createRedirectReply(location: string, status = 302): Reply {
  return { status, headers: { Location: location }, body: '' };
}

/** Thrown by a handler to answer with an `application/problem+json` document. */
export class ProblemError extends Error {
  readonly reply: Reply;

  constructor(status: number, type: string, detail: string, extras: Record<string, unknown> = {}) {
    super(detail);
    const title = PROBLEM_TITLES[type] ?? STATUS_CODES[status];
    const problem = { ...extras, title, type: `https://shlink.io/api/error/${type}`, status, detail };
    this.reply = createJsonReply(problem, status, 'application/problem+json');
  }
}

export function createInvalidDataError(invalidElements: string[]): ProblemError {
  return new ProblemError(400, 'invalid-data', 'Provided data is not valid', { invalidElements });
}

export function createInternalError(): ProblemError {
  return new ProblemError(500, 'internal-server-error', 'An unknown error occurred.');
}

export function createUnknownRouteError(): ProblemError {
  return new ProblemError(404, 'not-found', 'Requested route does not exist.');
}
