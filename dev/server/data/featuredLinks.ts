import type { SampleLink } from './addSampleLinks';

const SECOND_DOMAIN = 'go.example.org';

/** The newest sample links. They cover every link state, both domains and redirect rules. */
export const FEATURED_LINKS: SampleLink[] = [
  {
    shortCode: 'spring-sale',
    title: 'Spring sale landing page',
    longUrl: 'https://shop.example.com/collections/spring?utm_source=newsletter',
    tags: ['promo', 'shop'],
    visitCount: 4812,
    botVisitCount: 576,
    maxVisits: 10_000,
    validUntilDays: 80,
    redirectRules: [
      { longUrl: 'https://shop.example.com/ios/spring', conditions: [{ type: 'device', matchValue: 'ios' }] },
      {
        longUrl: 'https://shop.example.com/de/collections/spring',
        conditions: [{ type: 'language', matchValue: 'de' }],
      },
    ],
  },
  {
    shortCode: 'beta',
    title: 'Beta invite for early testers',
    longUrl: 'https://app.example.com/beta/join',
    tags: ['app'],
    visitCount: 250,
    maxVisits: 250,
  },
  {
    shortCode: 'slides',
    title: 'Talk slides: backups that work',
    longUrl: 'https://talks.example.org/backups-that-work',
    tags: ['talks'],
    visitCount: 1937,
  },
  {
    shortCode: 'k3Xp9',
    longUrl: 'https://example.org/blog/2027/moving-to-a-smaller-server',
    tags: ['blog', 'homelab'],
    visitCount: 684,
  },
  {
    shortCode: 'rsvp',
    title: 'Winter meetup RSVP',
    longUrl: 'https://meetup.example.net/winter/rsvp',
    tags: ['events'],
    visitCount: 96,
    validUntilDays: -21,
  },
  {
    shortCode: 'news-jan',
    title: 'January newsletter',
    longUrl: 'https://newsletter.example.com/issues/january',
    tags: ['newsletter'],
    visitCount: 214,
  },
  {
    shortCode: 'summit',
    title: 'Summit tickets',
    longUrl: 'https://tickets.example.net/summit',
    tags: ['events', 'promo'],
    validSinceDays: 12,
    validUntilDays: 45,
  },
  {
    shortCode: 'app',
    title: 'Get the app',
    longUrl: 'https://app.example.com/download',
    tags: ['app'],
    visitCount: 231,
    redirectRules: [
      {
        longUrl: 'https://app.example.com/download/android',
        conditions: [{ type: 'device', matchValue: 'android' }],
      },
      {
        longUrl: 'https://app.example.com/download/poster',
        conditions: [
          { type: 'device', matchValue: 'ios' },
          { type: 'query-param', matchKey: 'from', matchValue: 'poster' },
        ],
      },
    ],
  },
  {
    shortCode: 'docs',
    title: 'Homelab handbook',
    longUrl: 'https://wiki.example.org/handbook',
    tags: ['homelab', 'shared'],
    visitCount: 188,
    crawlable: true,
  },
  {
    shortCode: 'docs',
    domain: SECOND_DOMAIN,
    title: 'Team documentation',
    longUrl: 'https://docs.example.com/start',
    tags: ['shared'],
    visitCount: 143,
  },
  {
    shortCode: 'status',
    domain: SECOND_DOMAIN,
    title: 'Service status',
    longUrl: 'https://status.example.com',
    tags: ['homelab'],
    visitCount: 205,
    forwardQuery: false,
  },
  {
    shortCode: 'jobs',
    domain: SECOND_DOMAIN,
    title: 'Open positions',
    longUrl: 'https://example.com/careers',
    visitCount: 77,
    validUntilDays: 3,
  },
  {
    shortCode: 'stickers',
    title: 'Free stickers for the first 100',
    longUrl: 'https://shop.example.com/stickers',
    tags: ['promo', 'shop'],
    visitCount: 93,
    maxVisits: 100,
  },
  {
    shortCode: 'black-friday',
    title: 'Black Friday bundle',
    longUrl: 'https://shop.example.com/bundles/black-friday',
    tags: ['promo', 'shop'],
    visitCount: 238,
    validUntilDays: -40,
  },
  { shortCode: 'mail', title: 'Write to us', longUrl: 'mailto:hello@example.com', visitCount: 19 },
];
