import Bowser from 'bowser';

import { DEVICE_TYPES } from '../../../constants/statistics';
import type { BreakdownDimension, DeviceType } from '../../../types/statistics';
import type { Visit } from '../../../types/visits';
import { getUrlHost } from '../../../utils/urls/urlDisplay';

interface UserAgentClass {
  device: DeviceType | null;
  browser: string | null;
}

const MAX_MEMOIZED_USER_AGENT_COUNT = 2_000;

const classesByUserAgent = new Map<string, UserAgentClass>();

function parseUserAgent(userAgent: string): UserAgentClass {
  // Bowser throws for an empty string.
  if (userAgent === '') {
    return { device: null, browser: null };
  }
  const parser = Bowser.getParser(userAgent, true);
  return {
    device: DEVICE_TYPES.find(type => type === parser.getPlatformType()) ?? null,
    browser: parser.getBrowserName() || null,
  };
}

function classifyUserAgent(userAgent: string): UserAgentClass {
  const memoizedClass = classesByUserAgent.get(userAgent);
  if (memoizedClass) {
    return memoizedClass;
  }
  if (classesByUserAgent.size >= MAX_MEMOIZED_USER_AGENT_COUNT) {
    classesByUserAgent.clear();
  }
  const userAgentClass = parseUserAgent(userAgent);
  classesByUserAgent.set(userAgent, userAgentClass);
  return userAgentClass;
}

function getReferrerHost(referrer: string): string | null {
  const text = referrer.trim().toLowerCase();
  // Bots often send a host without a scheme.
  const host = getUrlHost(text) || getUrlHost(`https://${text}`) || text;
  return host.replace(/^www\./, '') || null;
}

/** A value is `null` if the visit has no referrer, no location or no recognizable user agent. */
export function classifyVisit(visit: Visit): Record<BreakdownDimension, string | null> {
  const { device, browser } = classifyUserAgent(visit.userAgent);
  return {
    referrer: getReferrerHost(visit.referrer),
    country: visit.countryCode || null,
    device: visit.isBot ? 'bot' : device,
    browser,
  };
}
