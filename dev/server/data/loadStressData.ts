import { buildShortUrl } from '../api/serializeLink';
import type { DataMethods } from '../createDataMethods';
import type { ServerContext } from '../ServerContext';
import { addSampleLinks, type SampleLink } from './addSampleLinks';

export const LONG_DOMAIN = 'links.marketing-department.europe-west.intranet.example.org';
const LONG_SLUG = 'quarterly-infrastructure-review-and-capacity-plan';
export const LONG_URL = `https://reports.${LONG_DOMAIN}/${'archive/infrastructure/'.repeat(8)}index.html?utm_source=newsletter&utm_medium=email`;

export const TEN_TAGS = [
  'announcements',
  'capacity-planning-and-procurement-for-next-year',
  'europe',
  'finance',
  'infrastructure',
  'internal',
  'quarterly',
  'reports',
  'review',
  '日本語',
];

const STRESS_LINKS: SampleLink[] = [
  {
    shortCode: 'viral',
    title:
      'The quarterly infrastructure review, with the complete capacity plan, every appendix and the answers to all questions from the last three meetings',
    longUrl: LONG_URL,
    tags: TEN_TAGS,
    visitCount: 12_345_678,
    maxVisits: 99_999_999,
    validUntilDays: 400,
  },
  {
    shortCode: LONG_SLUG,
    domain: LONG_DOMAIN,
    longUrl: LONG_URL,
    tags: TEN_TAGS,
    visitCount: 10_000_000,
    maxVisits: 10_000_000,
  },
  {
    shortCode: 'arabic',
    title: 'دليل النسخ الاحتياطي للخوادم المنزلية، الإصدار 2 (مع أمثلة)',
    tags: ['أدلة'],
    visitCount: 987_654,
  },
  {
    shortCode: 'hebrew',
    title: 'מדריך לגיבוי שרת ביתי',
    tags: ['מדריכים'],
    visitCount: 4321,
    validUntilDays: -5,
  },
  {
    shortCode: '🎉',
    title: '🎉👩‍👩‍👧‍👦 Launch party 🚀🇪🇺',
    longUrl: 'https://example.com/party',
    tags: ['🎈'],
    visitCount: 1,
  },
  {
    shortCode: 'W'.repeat(50),
    title: 'Donaudampfschifffahrtsgesellschaftskapitänsmützenabzeichen'.repeat(2),
    tags: TEN_TAGS.slice(1, 3),
    validSinceDays: 30,
  },
  {
    shortCode: 'japanese',
    title: '自宅サーバーのバックアップを自動化して、毎週復元を確認するための完全ガイド',
    tags: ['日本語'],
    visitCount: 99_999,
  },
];

/** Values that strain a layout: long and unbreakable text, many tags, right-to-left scripts and large counts. */
export function loadStressData(server: DataMethods, context: ServerContext): void {
  addSampleLinks(server, STRESS_LINKS, context.settings.getNow());
  server.setRedirectRules('viral', [
    {
      longUrl: LONG_URL,
      conditions: [
        { type: 'device', matchValue: 'android' },
        { type: 'language', matchValue: 'pt-BR' },
        { type: 'query-param', matchKey: 'utm_campaign', matchValue: LONG_SLUG },
      ],
    },
  ]);
  const visitedUrl = buildShortUrl({ domain: LONG_DOMAIN, shortCode: `${LONG_SLUG}-draft` }, context);
  server.addOrphanVisits({ count: 23_456_789, visitedUrl });
}
