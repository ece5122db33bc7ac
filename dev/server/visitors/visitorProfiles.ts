import { getRandomFraction, pickWeightedValue, type WeightedValues } from '../random';
import { getVisitLocation, type VisitLocation } from './locations';

export interface Visitor {
  referer: string;
  userAgent: string;
  location: VisitLocation | null;
  /** Appended to the short URL. It is empty or starts with `?`. */
  query: string;
}

const REFERERS: WeightedValues<string> = [
  [41, ''],
  [18, 'https://news.example.org/'],
  [10, 'https://news.example.org/item?id=48213'],
  [19, 'https://social.example/'],
  [5, 'https://search.example.com/'],
  [4, 'https://forum.example.net/t/weekly-links/912'],
  [2, 'https://mail.example.com/'],
  [1, 'https://blog.example.net/2026/tools'],
];

export const COUNTRY_CODES: WeightedValues<string | null> = [
  [31, 'US'],
  [22, 'DE'],
  [12, 'GB'],
  [9, 'ES'],
  [7, 'FR'],
  [6, 'NL'],
  [4, 'CA'],
  [3, 'BR'],
  [2, 'JP'],
  [4, null],
];

const HUMAN_USER_AGENTS: WeightedValues<string> = [
  [
    30,
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
  ],
  [
    23,
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/138.0.0.0 Mobile Safari/537.36',
  ],
  [
    19,
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/138.0.0.0 Safari/537.36',
  ],
  [11, 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0'],
  [
    9,
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Safari/605.1.15',
  ],
  [
    5,
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/138.0.0.0 Safari/537.36 Edg/138.0.0.0',
  ],
  [
    3,
    'Mozilla/5.0 (iPad; CPU OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
  ],
];

export const BOT_USER_AGENTS: WeightedValues<string> = [
  [45, 'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)'],
  [25, 'Mozilla/5.0 (compatible; bingbot/2.0; +http://www.bing.com/bingbot.htm)'],
  [20, 'Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)'],
  [10, 'curl/8.11.1'],
];

export function generateRepetitiveVisitor(seed: number, isBot: boolean): Visitor {
  const pickValue = <Value>(values: WeightedValues<Value>, salt: number): Value =>
    pickWeightedValue(values, getRandomFraction(seed, salt));
  const countryCode = pickValue(COUNTRY_CODES, 2);
  return {
    referer: isBot ? '' : pickValue(REFERERS, 0),
    userAgent: pickValue(isBot ? BOT_USER_AGENTS : HUMAN_USER_AGENTS, 1),
    location: countryCode === null ? null : getVisitLocation(countryCode),
    query: '',
  };
}

export function isBotUserAgent(userAgent: string): boolean {
  return /bot|crawl|spider|curl|wget|facebookexternalhit/i.test(userAgent);
}
