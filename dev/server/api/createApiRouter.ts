import { Router, type Request, type RequestHandler } from 'express';
import { SIGN_IN_PATH } from '../constants';
import {
  createInternalError,
  createRedirectReply,
  createUnknownRouteError,
  ProblemError,
} from '../http/replies';
import type { RequestDispatcher } from '../http/RequestDispatcher';
import type { ServerContext } from '../ServerContext';
import { hasFeature } from '../versionFeatures';
import type { ApiRoute } from './apiRequest';
import { LINK_ROUTES } from './linkRoutes';
import { REDIRECT_RULE_ROUTES } from './redirectRuleRoutes';
import { TAG_ROUTES } from './tagRoutes';
import { VISIT_ROUTES } from './visitRoutes';
import { DOMAIN_ROUTE, HEALTH_ROUTE } from './serverRoutes';

/** Sub-resources precede the link routes, so a code that ends in `/visits` collides with them as in Shlink. */
const ROUTES = [
  HEALTH_ROUTE,
  DOMAIN_ROUTE,
  ...TAG_ROUTES,
  ...VISIT_ROUTES,
  ...REDIRECT_RULE_ROUTES,
  ...LINK_ROUTES,
];

function hasRequiredHeaders(request: Request, { settings }: ServerContext): boolean {
  return Object.entries(settings.requiredHeaders).every(([name, value]) => request.get(name) === value);
}

function isRouteSupported(route: ApiRoute, request: Request, { settings }: ServerContext): boolean {
  return (
    (!route.feature || hasFeature(settings, route.feature)) &&
    (!request.path.startsWith('/rest/v3/') || hasFeature(settings, 'restV3'))
  );
}

function assertAuthenticated(request: Request, { settings }: ServerContext): void {
  if (settings.isDatabaseDown) {
    throw createInternalError();
  }
  const apiKey = request.get('X-Api-Key');
  if (!apiKey) {
    throw new ProblemError(401, 'missing-authentication', 'Expected the "X-Api-Key" header', {
      expectedHeaders: ['X-Api-Key'],
    });
  }
  if (apiKey !== settings.apiKey) {
    throw new ProblemError(401, 'invalid-api-key', 'Provided API key does not exist or is invalid.');
  }
}

export function createApiRouter(context: ServerContext, dispatcher: RequestDispatcher): Router {
  function createHandler(route: ApiRoute | null): RequestHandler {
    return (request, response) =>
      dispatcher.dispatchApiRequest(request, response, ({ query, body }) => {
        if (!hasRequiredHeaders(request, context)) {
          return createRedirectReply(context.origin + SIGN_IN_PATH);
        }
        if (!route || !isRouteSupported(route, request, context)) {
          throw createUnknownRouteError();
        }
        if (!route.isPublic) {
          assertAuthenticated(request, context);
        }
        const shortCode = [request.params.shortCode ?? []].flat().join('/');
        return route.handle({ shortCode, query, body }, context);
      });
  }

  const router = Router({ caseSensitive: true, strict: true });
  router.get('/rest/health', createHandler(HEALTH_ROUTE));
  for (const route of ROUTES) {
    const paths = ['v1', 'v2', 'v3'].map(apiVersion => `/rest/${apiVersion}${route.path}`);
    router[route.method](paths, createHandler(route));
  }
  router.all('/rest/*unknownPath', createHandler(null));
  return router;
}
