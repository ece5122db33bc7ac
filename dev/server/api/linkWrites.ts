import { z } from 'zod/v3';
import { createInvalidDataError, createJsonReply, ProblemError, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { LinkChanges, StoredLink } from '../store/LinkStore';
import type { ServerSettings } from '../types';
import { hasFeature } from '../versionFeatures';
import { getRequestedLink, parseBody, toStoredDomain, type ApiRequest } from './apiRequest';
import { parseLinkDate } from './dates';
import { createTitleChanges, normalizeSlug, normalizeTags, serializeWrittenTags } from './normalizeInput';
import { serializeLink } from './serializeLink';

export const longUrlSchema = z.string().trim().regex(/.+:.+/);

const editSchema = z.object({
  longUrl: longUrlSchema.nullish(),
  title: z.string().nullish(),
  tags: z.array(z.string()).nullish(),
  validSince: z.string().nullish(),
  validUntil: z.string().nullish(),
  maxVisits: z.number().int().positive().nullish(),
  crawlable: z.boolean().nullish(),
  forwardQuery: z.boolean().nullish(),
});

const creationSchema = editSchema.extend({
  longUrl: longUrlSchema,
  tags: z.array(z.string()).optional(),
  maxVisits: z.number().int().nullish(),
  customSlug: z.string().nullish(),
  domain: z.string().trim().nullish(),
});

type EditBody = z.output<typeof editSchema>;

/** An omitted field is `undefined`, which leaves the stored value unchanged. */
function createChanges(body: EditBody, settings: ServerSettings): LinkChanges {
  const readDate = (fieldName: 'validSince' | 'validUntil'): Date | null | undefined => {
    const text = body[fieldName];
    return typeof text === 'string' ? parseLinkDate(fieldName, text, settings) : text;
  };
  const resetsNullFlags = !hasFeature(settings, 'lenientInput');
  return {
    longUrl: body.longUrl ?? undefined,
    tags: body.tags ? normalizeTags(body.tags) : undefined,
    validSince: readDate('validSince'),
    validUntil: readDate('validUntil'),
    maxVisits: body.maxVisits,
    crawlable: body.crawlable === null && resetsNullFlags ? false : (body.crawlable ?? undefined),
    forwardQuery: body.forwardQuery === null && resetsNullFlags ? true : (body.forwardQuery ?? undefined),
    ...(body.title !== undefined && createTitleChanges(body.title, false)),
  };
}

function resolveTitle(longUrl: string, settings: ServerSettings): LinkChanges | undefined {
  const title = hasFeature(settings, 'titleResolution') ? settings.resolveTitle(longUrl) : null;
  return title === null ? undefined : createTitleChanges(title, true);
}

function createWriteReply(link: StoredLink, { tags }: EditBody, context: ServerContext): Reply {
  return createJsonReply({
    ...serializeLink(link, context),
    ...(tags && { tags: serializeWrittenTags(tags) }),
  });
}

export function createLink(request: ApiRequest, context: ServerContext): Reply {
  const { settings, store } = context;
  const body = parseBody(creationSchema, request.body);
  if ((body.maxVisits ?? 1) < 1 && !hasFeature(settings, 'lenientInput')) {
    throw createInvalidDataError(['maxVisits']);
  }
  const changes = createChanges(body, settings);
  const domain = body.domain ? toStoredDomain(body.domain, context) : null;
  const slug = typeof body.customSlug === 'string' ? normalizeSlug(body.customSlug, settings) : undefined;
  const shortCode = slug ?? store.generateUnusedCode(domain);
  if (store.findLink(domain, shortCode)) {
    throw new ProblemError(400, 'non-unique-slug', `Provided slug "${shortCode}" is already in use.`, {
      customSlug: shortCode,
      domain: domain ?? undefined,
    });
  }

  const link = store.addLink({ domain, shortCode, longUrl: body.longUrl, dateCreated: settings.getNow() });
  const resolvedTitle = typeof body.title === 'string' ? undefined : resolveTitle(body.longUrl, settings);
  store.updateLink(link, { ...changes, ...resolvedTitle });
  return createWriteReply(link, body, context);
}

export function editLink(request: ApiRequest, context: ServerContext): Reply {
  const { settings, store } = context;
  const body = parseBody(editSchema, request.body);
  const changes = createChanges(body, settings);
  const link = getRequestedLink(request, context);
  const resolvedTitle =
    body.longUrl && body.title === undefined ? resolveTitle(body.longUrl, settings) : undefined;

  if (resolvedTitle && hasFeature(settings, 'lenientInput')) {
    // The defect of Shlink 5.1: resolving a title clears the omitted limits and overwrites a manual title.
    store.updateLink(link, { ...resolvedTitle, validSince: null, validUntil: null, maxVisits: null });
  } else if (resolvedTitle && (link.title === null || link.isTitleResolved)) {
    store.updateLink(link, resolvedTitle);
  }
  store.updateLink(link, changes);
  return createWriteReply(link, body, context);
}
