import type { WeightedValues } from '../../random';
import { BOT_USER_AGENTS, COUNTRY_CODES, type Visitor } from '../visitorProfiles';
import { generateLocation } from './generateLocation';
import { BROWSERS, IN_APP_BROWSERS, type UserAgentGenerator } from './generateUserAgent';
import { RandomSequence } from './RandomSequence';

const SITE_COUNT = 500;
const ARTICLE_COUNT = 2_000;
const CAMPAIGN_COUNT = 20;

/** Where a click comes from, which determines its referrer, its query and the kind of browser. */
interface Channel {
  generateReferer?: (random: RandomSequence) => string;
  generateQuery?: (random: RandomSequence) => string;
  browsers?: WeightedValues<UserAgentGenerator>;
}

function generateSiteUrl(site: RandomSequence): string {
  return `https://${site.generateWord()}.example/`;
}

function generateArticleUrl(random: RandomSequence): string {
  const article = new RandomSequence(random.getRank(ARTICLE_COUNT));
  const siteUrl = generateSiteUrl(new RandomSequence(article.getRank(SITE_COUNT)));
  return `${siteUrl}${article.getInteger(100_000)}/${article.generateWord()}-${article.generateWord()}`;
}

function generateCampaignQuery(random: RandomSequence): string {
  const campaign = new RandomSequence(random.getRank(CAMPAIGN_COUNT)).generateWord();
  return `?utm_source=newsletter&utm_medium=email&utm_campaign=${campaign}`;
}

/** Browsers send only the origin as the referrer by default, so paths are rare. Click ids are unique. */
const CHANNELS: WeightedValues<Channel> = [
  [35, {}],
  [15, { generateQuery: generateCampaignQuery }],
  [15, { generateReferer: () => 'https://social.example/' }],
  [
    15,
    {
      generateReferer: () => 'https://m.friends.example/',
      generateQuery: random => `?fbclid=IwAR${random.generateToken(57)}`,
      browsers: IN_APP_BROWSERS,
    },
  ],
  [5, { generateReferer: () => 'https://search.example.com/' }],
  [10, { generateReferer: random => generateSiteUrl(new RandomSequence(random.getRank(SITE_COUNT))) }],
  [5, { generateReferer: generateArticleUrl }],
];

/** Models public traffic. The shares are estimates, not measurements of a server. */
export function generateVariedVisitor(seed: number, isBot: boolean): Visitor {
  const random = new RandomSequence(seed);
  const countryCode = random.pickValue(COUNTRY_CODES);
  const location = countryCode === null ? null : generateLocation(random, countryCode);
  if (isBot) {
    return { referer: '', userAgent: random.pickValue(BOT_USER_AGENTS), location, query: '' };
  }
  const { generateReferer, generateQuery, browsers = BROWSERS } = random.pickValue(CHANNELS);
  return {
    referer: generateReferer?.(random) ?? '',
    userAgent: random.pickValue(browsers)(random),
    location,
    query: generateQuery?.(random) ?? '',
  };
}
