import { z } from 'zod/v3';
import { createInvalidDataError, createJsonReply, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import { hasFeature, type Feature } from '../versionFeatures';
import { getRequestedLink, parseBody, type ApiRequest, type ApiRoute } from './apiRequest';
import { longUrlSchema } from './linkWrites';

const CONDITION_FEATURES = new Map<string, Feature>([
  ['device', 'redirectRules'],
  ['language', 'redirectRules'],
  ['query-param', 'redirectRules'],
  ['ip-address', 'ipAddressCondition'],
  ['geolocation-country-code', 'geolocationConditions'],
  ['geolocation-city-name', 'geolocationConditions'],
  ['any-value-query-param', 'valuelessQueryConditions'],
  ['valueless-query-param', 'valuelessQueryConditions'],
  ['before-date', 'dateConditions'],
  ['after-date', 'dateConditions'],
  ['browser', 'browserCondition'],
]);

const conditionSchema = z.object({
  type: z.string(),
  matchKey: z.string().nullish(),
  matchValue: z.string().nullish(),
});

const rulesSchema = z.object({
  redirectRules: z
    .array(z.object({ longUrl: longUrlSchema, conditions: z.array(conditionSchema) }))
    .default([]),
});

function getRules(request: ApiRequest, context: ServerContext): Reply {
  const link = getRequestedLink(request, context);
  return createJsonReply({
    defaultLongUrl: link.longUrl,
    redirectRules: link.redirectRules.map(({ longUrl, conditions }, index) => ({
      longUrl,
      priority: index + 1,
      conditions: conditions.map(({ type, matchKey = null, matchValue = null }) => ({
        type,
        matchKey,
        matchValue,
      })),
    })),
  });
}

function setRules(request: ApiRequest, context: ServerContext): Reply {
  const link = getRequestedLink(request, context);
  const { redirectRules } = parseBody(rulesSchema, request.body);
  for (const { type } of redirectRules.flatMap(rule => rule.conditions)) {
    const feature = CONDITION_FEATURES.get(type);
    if (!feature || !hasFeature(context.settings, feature)) {
      throw createInvalidDataError(['redirectRules']);
    }
  }
  context.store.updateLink(link, { redirectRules });
  return getRules(request, context);
}

export const REDIRECT_RULE_ROUTES: ApiRoute[] = [
  {
    method: 'get',
    path: '/short-urls/*shortCode/redirect-rules',
    handle: getRules,
    feature: 'redirectRules',
  },
  {
    method: 'post',
    path: '/short-urls/*shortCode/redirect-rules',
    handle: setRules,
    feature: 'redirectRules',
  },
];
