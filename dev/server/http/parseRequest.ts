import { URLSearchParams } from 'node:url';
import type { Request } from 'express';
import type { LoggedRequest, Query } from '../types';

const API_PREFIX = /^\/rest(\/v\d+)?(?=\/)/;

/** As in PHP, only a name that ends in `[]` collects its values; for any other name the last value wins. */
function parseQuery(queryString: string): Query {
  const parameters = new URLSearchParams(queryString);
  const query: Query = {};
  parameters.forEach((value, name) => {
    query[name] = name.endsWith('[]') ? parameters.getAll(name) : value;
  });
  return query;
}

function parseBody(rawBody: unknown): unknown {
  if (!Buffer.isBuffer(rawBody) || rawBody.length === 0) {
    return undefined;
  }
  try {
    return JSON.parse(rawBody.toString());
  } catch {
    return rawBody.toString();
  }
}

export function parseRequest(request: Request, basePath: string): LoggedRequest {
  const [fullPath = '', ...queryParts] = request.originalUrl.split('?');
  const path = fullPath.startsWith(basePath) ? fullPath.slice(basePath.length) : fullPath;
  return {
    method: request.method,
    path: path.replace(API_PREFIX, ''),
    query: parseQuery(queryParts.join('?')),
    headers: { ...request.headers },
    body: parseBody(request.body),
    status: null,
    responseBytes: 0,
    aborted: false,
  };
}
