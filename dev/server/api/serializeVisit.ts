import type { ServerContext } from '../ServerContext';
import type { StoredVisit } from '../store/visitRuns';
import { hasFeature } from '../versionFeatures';
import { getVisitLocation } from '../visitors/locations';
import { generateVariedVisitor } from '../visitors/varied/generateVariedVisitor';
import { generateRepetitiveVisitor } from '../visitors/visitorProfiles';
import { formatServerDate } from './dates';
import { buildShortUrl } from './serializeLink';

export function createVisitSerializer(context: ServerContext): (visit: StoredVisit) => unknown {
  const { settings } = context;
  const hasVisitedUrl = hasFeature(settings, 'visitedUrl');
  const hasRedirectUrl = hasFeature(settings, 'redirectUrl');
  const generateVisitor =
    settings.visitorPopulation === 'varied' ? generateVariedVisitor : generateRepetitiveVisitor;

  return ({ batch, second, ordinal }) => {
    const { link, isBot, orphanType } = batch;
    const seed = second + batch.id * 104_729 + ordinal * 15_485_863;
    const visitor = generateVisitor(seed, isBot);
    const {
      referer = visitor.referer,
      userAgent = visitor.userAgent,
      countryCode,
      visitedUrl = buildShortUrl(
        link ?? { domain: null, shortCode: orphanType === 'base_url' ? '' : 'missing' },
        context,
      ) + visitor.query,
      redirectUrl = link && link.longUrl + (link.forwardQuery ? visitor.query : ''),
    } = batch.details;
    const givenLocation = typeof countryCode === 'string' ? getVisitLocation(countryCode) : null;

    // JSON.stringify omits the fields that are undefined.
    return {
      referer,
      date: formatServerDate(new Date(second * 1000), settings),
      userAgent,
      visitLocation: countryCode === undefined ? visitor.location : givenLocation,
      potentialBot: isBot,
      visitedUrl: hasVisitedUrl || orphanType ? visitedUrl : undefined,
      redirectUrl: hasRedirectUrl ? redirectUrl : undefined,
      type: orphanType ?? undefined,
    };
  };
}
