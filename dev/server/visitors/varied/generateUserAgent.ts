import type { WeightedValues } from '../../random';
import { RandomSequence } from './RandomSequence';

export type UserAgentGenerator = (random: RandomSequence) => string;

const ANDROID_MODEL_COUNT = 400;
const BLINK = 'AppleWebKit/537.36 (KHTML, like Gecko)';
const WEBKIT = 'AppleWebKit/605.1.15 (KHTML, like Gecko)';
const WINDOWS = 'Windows NT 10.0; Win64; x64';
const MAC = 'Macintosh; Intel Mac OS X 10_15_7';

const IOS_VERSIONS: WeightedValues<string> = [
  [48, '18.5'],
  [10, '18.4.1'],
  [9, '18.3.2'],
  [6, '18.1.1'],
  [4, '18.6'],
  [8, '17.6.1'],
  [4, '17.5.1'],
  [3, '17.4.1'],
  [4, '16.7.11'],
  [2, '16.6'],
  [2, '15.8.4'],
];

const LOCALES: WeightedValues<string> = [
  [45, 'en_US'],
  [15, 'en_GB'],
  [17, 'de_DE'],
  [10, 'es_ES'],
  [8, 'fr_FR'],
  [5, 'pt_BR'],
];

/** Chrome reports only its major version, and every Android phone as "Android 10; K". */
function generateChrome(random: RandomSequence, platform: string, mobileToken = ''): string {
  const version = 138 - random.getReleaseAge();
  return `Mozilla/5.0 (${platform}) ${BLINK} Chrome/${version}.0.0.0 ${mobileToken}Safari/537.36`;
}

function generateChromeBuild(random: RandomSequence): string {
  const age = random.getReleaseAge();
  return `${138 - age}.0.${7204 - age * 53}.${45 + random.getRank(4) * 37}`;
}

function generateEdge(random: RandomSequence): string {
  return generateChrome(random, WINDOWS).replace(/Chrome(\/\S+).*/, '$& Edg$1');
}

function generateFirefox(random: RandomSequence, platform: string): string {
  const version = 140 - random.getReleaseAge();
  return `Mozilla/5.0 (${platform}; rv:${version}.0) Gecko/20100101 Firefox/${version}.0`;
}

function generateSamsungInternet(random: RandomSequence): string {
  const age = random.getReleaseAge();
  return `Mozilla/5.0 (Linux; Android 10; K) ${BLINK} SamsungBrowser/${28 - age}.0 Chrome/${130 - age * 5}.0.0.0 Mobile Safari/537.36`;
}

function formatIosPrefix(version: string): string {
  return `Mozilla/5.0 (iPhone; CPU iPhone OS ${version.replaceAll('.', '_')} like Mac OS X) ${WEBKIT}`;
}

function generateIosSafari(random: RandomSequence): string {
  const version = random.pickValue(IOS_VERSIONS);
  return `${formatIosPrefix(version)} Version/${version} Mobile/15E148 Safari/604.1`;
}

function generateIosChrome(random: RandomSequence): string {
  return `${formatIosPrefix(random.pickValue(IOS_VERSIONS))} CriOS/${generateChromeBuild(random)} Mobile/15E148 Safari/604.1`;
}

function generateAppVersion(random: RandomSequence): string {
  const age = random.getReleaseAge();
  return `${520 - age}.0.0.${30 + ((age * 7) % 40)}.${60 + ((age * 13) % 50)}`;
}

/** Unlike Chrome, a web view names the device's model and build. */
function generateAndroidWebView(random: RandomSequence): string {
  const device = new RandomSequence(random.getRank(ANDROID_MODEL_COUNT));
  const androidVersion = 15 - device.getReleaseAge();
  const model = `${device.generateToken(2).toUpperCase()}-A${100 + device.getInteger(900)}`;
  const build = `AP3A.${240_905 - (15 - androidVersion) * 9_900}.0${10 + device.getInteger(8)}`;
  return `Mozilla/5.0 (Linux; Android ${androidVersion}; ${model} Build/${build}; wv) ${BLINK} Version/4.0 Chrome/${generateChromeBuild(random)} Mobile Safari/537.36 [FB_IAB/FB4A;FBAV/${generateAppVersion(random)};]`;
}

function generateIosWebView(random: RandomSequence): string {
  const version = random.pickValue(IOS_VERSIONS);
  const model = `iPhone${17 - random.getRank(7)},${1 + random.getInteger(4)}`;
  return `${formatIosPrefix(version)} Mobile/15E148 [FBAN/FBIOS;FBAV/${generateAppVersion(random)};FBDV/${model};FBMD/iPhone;FBSN/iOS;FBSV/${version};FBSS/3;FBID/phone;FBLC/${random.pickValue(LOCALES)};FBOP/5]`;
}

export const BROWSERS: WeightedValues<UserAgentGenerator> = [
  [30, random => generateChrome(random, 'Linux; Android 10; K', 'Mobile ')],
  [22, generateIosSafari],
  [20, random => generateChrome(random, WINDOWS)],
  [6, random => generateChrome(random, MAC)],
  [6, generateEdge],
  [5, generateIosChrome],
  [4, random => `Mozilla/5.0 (${MAC}) ${WEBKIT} Version/${random.pickValue(IOS_VERSIONS)} Safari/605.1.15`],
  [3, generateSamsungInternet],
  [3, random => generateFirefox(random, WINDOWS)],
  [1, random => generateFirefox(random, 'X11; Linux x86_64')],
];

export const IN_APP_BROWSERS: WeightedValues<UserAgentGenerator> = [
  [55, generateAndroidWebView],
  [45, generateIosWebView],
];
