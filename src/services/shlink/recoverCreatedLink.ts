import type { LinkDraft, ShortLink } from '../../types/links';
import type { ShlinkClient } from '../../types/shlinkClient';
import { getLinkChanges } from '../../utils/links/getLinkChanges';
import { getLinkKey } from '../../utils/links/getLinkKey';
import { DEFAULT_LINK_FIELDS } from '../../utils/links/linkFormValues';

/** The phone's clock may be ahead of the server's. */
const CLOCK_SKEW_TOLERANCE_MS = 10 * 60 * 1000;
const CANDIDATE_PAGE_SIZE = 500;

/**
 * Looks for the link that an unanswered create request committed, and applies the fields of `draft`,
 * which the user may have edited since. Shlink's `findIfExists` is no substitute: it can return an
 * expired link or one on another domain.
 */
export async function recoverCreatedLink(
  client: ShlinkClient,
  draft: LinkDraft,
  attempt: { attemptedAt: string; existingKeys: string[]; canUpdateLink: boolean },
): Promise<ShortLink | null> {
  const { items } = await client.listLinks({
    page: 1,
    pageSize: CANDIDATE_PAGE_SIZE,
    sort: 'newest',
    createdSince: new Date(Date.parse(attempt.attemptedAt) - CLOCK_SKEW_TOLERANCE_MS),
  });
  const link = items.find(
    item => matchesDraft(item, draft) && !attempt.existingKeys.includes(getLinkKey(item)),
  );
  if (!link) {
    return null;
  }
  // Without a title in the draft, the link keeps the one that the server resolved.
  const changes = getLinkChanges(link, {
    ...DEFAULT_LINK_FIELDS,
    ...draft,
    title: draft.title ?? link.title,
  });
  if (Object.keys(changes).length === 0) {
    return link;
  }
  return attempt.canUpdateLink ? client.updateLink(link, changes) : null;
}

function matchesDraft(link: ShortLink, { longUrl, domain, customSlug }: LinkDraft): boolean {
  // A server in loose mode lowercases new slugs.
  const hasSlug = !customSlug || link.shortCode.toLowerCase() === customSlug.toLowerCase();
  return link.longUrl === longUrl && link.domain === (domain ?? null) && hasSlug;
}
