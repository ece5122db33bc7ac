import type { z } from 'zod/v3';
import { createInvalidDataError, createUnknownRouteError, ProblemError, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { StoredLink } from '../store/LinkStore';
import type { Query } from '../types';
import type { Feature } from '../versionFeatures';

export interface ApiRequest {
  /** The decoded `*shortCode` of the route, or `''` if the route has none. */
  shortCode: string;
  query: Query;
  body: unknown;
}

export interface ApiRoute {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  handle: (request: ApiRequest, context: ServerContext) => Reply;
  /** A version without this feature answers as for an unknown route. */
  feature?: Feature;
  isPublic?: boolean;
}

export function getQueryValue(query: Query, name: string): string | undefined {
  const value = query[name];
  return typeof value === 'string' ? value : undefined;
}

/** Reads `name[]`. Shlink rejects the name without brackets. */
export function getQueryList(query: Query, name: string): string[] {
  if (name in query) {
    throw createInvalidDataError([name]);
  }
  return [query[`${name}[]`] ?? []].flat();
}

export function parseBody<Schema extends z.ZodTypeAny>(schema: Schema, body: unknown): z.output<Schema> {
  if (typeof body === 'string') {
    throw new ProblemError(400, 'malformed-request-body', 'Provided request body is not a valid JSON.');
  }
  const result: z.SafeParseReturnType<unknown, z.output<Schema>> = schema.safeParse(body ?? {});
  if (!result.success) {
    throw createInvalidDataError(
      Array.from(new Set(result.error.issues.map(issue => String(issue.path[0])))),
    );
  }
  return result.data;
}

/** Links on the default domain are stored with the domain `null`. */
export function toStoredDomain(
  domain: string | null | undefined,
  { settings }: ServerContext,
): string | null {
  return domain === settings.defaultDomain ? null : (domain ?? null);
}

/** In a filter the default domain is `DEFAULT`, and its host name matches nothing. */
export function matchesDomainFilter(link: StoredLink, domainFilter: string | undefined): boolean {
  return domainFilter === undefined || domainFilter === (link.domain ?? 'DEFAULT');
}

export function getRequestedLink({ shortCode, query }: ApiRequest, context: ServerContext): StoredLink {
  if (shortCode.includes('/') && !context.settings.multiSegmentSlugs) {
    throw createUnknownRouteError();
  }
  const domain = toStoredDomain(getQueryValue(query, 'domain'), context);
  const link = domain === '' ? undefined : context.store.findLink(domain, shortCode);
  if (!link) {
    throw new ProblemError(404, 'short-url-not-found', `No URL found with short code "${shortCode}"`, {
      shortCode,
      domain: domain ?? undefined,
    });
  }
  return link;
}
