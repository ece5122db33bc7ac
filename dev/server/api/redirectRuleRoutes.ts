import { z } from 'zod/v3';
import { createInvalidDataError, createJsonReply, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { FakeRedirectRule, ServerSettings } from '../types';
import { hasFeature } from '../versionFeatures';
import { getRequestedLink, parseBody, type ApiRequest, type ApiRoute } from './apiRequest';
import { isConditionValid } from './isConditionValid';
import { longUrlSchema } from './linkWrites';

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

function isRuleValid({ conditions }: FakeRedirectRule, settings: ServerSettings): boolean {
  if (conditions.length === 0) {
    return hasFeature(settings, 'rulesWithoutConditions');
  }
  return conditions.every(condition => isConditionValid(condition, settings));
}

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
  if (!redirectRules.every(rule => isRuleValid(rule, context.settings))) {
    throw createInvalidDataError(['redirectRules']);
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
