import { URLSearchParams } from 'node:url';
import type { FakeLink, FakeRedirectRule } from '../types';

export interface Visitor {
  userAgent: string;
  acceptLanguage: string;
  queryString: string;
  date: Date;
}

function getDeviceType(userAgent: string): string {
  if (/iPhone|iPad/.test(userAgent)) {
    return 'ios';
  }
  return userAgent.includes('Android') ? 'android' : 'desktop';
}

/** Conditions on the address, the location or the browser never match. */
function matchesCondition(condition: FakeRedirectRule['conditions'][number], visitor: Visitor): boolean {
  const matchValue = condition.matchValue ?? '';
  const parameterValue = new URLSearchParams(visitor.queryString).get(condition.matchKey ?? '');
  switch (condition.type) {
    case 'device':
      return getDeviceType(visitor.userAgent) === matchValue;
    case 'language':
      return visitor.acceptLanguage.toLowerCase().startsWith(matchValue.toLowerCase());
    case 'query-param':
      return parameterValue === matchValue;
    case 'any-value-query-param':
      return parameterValue !== null;
    case 'valueless-query-param':
      return parameterValue === '';
    case 'before-date':
      return visitor.date < new Date(matchValue);
    case 'after-date':
      return visitor.date > new Date(matchValue);
    default:
      return false;
  }
}

export function selectDestination(link: FakeLink, visitor: Visitor): string {
  const { longUrl } =
    link.redirectRules.find(
      ({ conditions }) =>
        conditions.length > 0 && conditions.every(condition => matchesCondition(condition, visitor)),
    ) ?? link;
  if (!link.forwardQuery || visitor.queryString === '') {
    return longUrl;
  }
  return longUrl.replace(
    /^[^#]*/,
    address => address + (address.includes('?') ? '&' : '?') + visitor.queryString,
  );
}
