import { getRandomFraction, pickWeightedValue, type WeightedValues } from '../random';
import type { ServerContext } from '../ServerContext';
import type { StoredVisit } from '../store/visitRuns';
import { hasFeature } from '../versionFeatures';
import { getVisitLocation } from '../visitors/locations';
import { BOT_USER_AGENTS, COUNTRY_CODES, HUMAN_USER_AGENTS, REFERERS } from '../visitors/visitorProfiles';
import { formatServerDate } from './dates';
import { buildShortUrl } from './serializeLink';

export function createVisitSerializer(context: ServerContext): (visit: StoredVisit) => unknown {
  const { settings } = context;
  const hasVisitedUrl = hasFeature(settings, 'visitedUrl');
  const hasRedirectUrl = hasFeature(settings, 'redirectUrl');

  return ({ batch, second, ordinal }) => {
    const { link, isBot, orphanType } = batch;
    const seed = second + batch.id * 104_729 + ordinal * 15_485_863;
    const pickValue = <Value>(values: WeightedValues<Value>, salt: number): Value =>
      pickWeightedValue(values, getRandomFraction(seed, salt));
    const {
      referer = isBot ? '' : pickValue(REFERERS, 0),
      userAgent = pickValue(isBot ? BOT_USER_AGENTS : HUMAN_USER_AGENTS, 1),
      countryCode = pickValue(COUNTRY_CODES, 2),
      visitedUrl = buildShortUrl(
        link ?? { domain: null, shortCode: orphanType === 'base_url' ? '' : 'missing' },
        context,
      ),
      redirectUrl = link?.longUrl ?? null,
    } = batch.details;

    // JSON.stringify omits the fields that are undefined.
    return {
      referer,
      date: formatServerDate(new Date(second * 1000), settings),
      userAgent,
      visitLocation: countryCode === null ? null : getVisitLocation(countryCode),
      potentialBot: isBot,
      visitedUrl: hasVisitedUrl || orphanType ? visitedUrl : undefined,
      redirectUrl: hasRedirectUrl ? redirectUrl : undefined,
      type: orphanType ?? undefined,
    };
  };
}
