const FIRST_VERSIONS = {
  restV3: '3.3.0',
  linkVisitsSummary: '3.4.0',
  aggregateVisitsSummary: '3.5.0',
  visitDeletion: '3.6.0',
  reservedSlugCharacters: '3.7.0',
  redirectRules: '4.0.0',
  titleResolution: '4.0.0',
  orphanTypeFilter: '4.0.0',
  visitsCountRemoved: '4.0.0',
  visitedUrl: '4.1.0',
  ipAddressCondition: '4.2.0',
  geolocationConditions: '4.3.0',
  hasRedirectRules: '4.3.0',
  redirectUrl: '4.3.0',
  linkDomainFilter: '4.3.0',
  subDelimitersInSlugs: '4.4.0',
  valuelessQueryConditions: '4.5.0',
  extendedDevices: '4.5.0',
  dateConditions: '5.0.0',
  browserCondition: '5.1.0',
  rulesWithoutConditions: '5.1.0',
  /** Accepts blank values and any date format, and has the PATCH title resolution defect. */
  lenientInput: '5.1.0',
} as const;

export type Feature = keyof typeof FIRST_VERSIONS;

/** A version that is not a number, such as `latest`, ranks above all others. */
function getVersionRank(version: string): number {
  const match = /^v?(\d+)\.(\d+)(?:\.(\d+))?/.exec(version);
  return match ? Number(match[1]) * 1e6 + Number(match[2]) * 1e3 + Number(match[3] ?? 0) : Infinity;
}

export function hasFeature({ version }: { version: string }, feature: Feature): boolean {
  return getVersionRank(version) >= getVersionRank(FIRST_VERSIONS[feature]);
}
