import type { ShortLink } from '../../src/types/links';

export function buildLink(fields: Partial<ShortLink> = {}): ShortLink {
  const { shortCode = 'abc12', domain = null } = fields;
  return {
    domain,
    shortCode,
    shortUrl: `https://${domain ?? 's.example.com'}/${shortCode}`,
    longUrl: 'https://example.org/page',
    title: null,
    tags: [],
    dateCreated: '2029-01-01T00:00:00Z',
    validSince: null,
    validUntil: null,
    maxVisits: null,
    forwardQuery: true,
    crawlable: false,
    totalVisits: 0,
    humanVisits: 0,
    botVisits: 0,
    ...fields,
  };
}
