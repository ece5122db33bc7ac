import { URLSearchParams } from 'node:url';
import type { FakeLink, FakeRedirectCondition } from '../types';

interface Visitor {
  userAgent: string;
  acceptLanguage: string;
  queryString: string;
  date: Date;
}

const DEVICE_PATTERNS = new Map([
  ['ios', /iPhone|iPad/],
  ['android', /Android/],
  ['mobile', /iPhone|iPad|Android/],
  ['windows', /Windows/],
  ['macos', /Macintosh/],
  ['linux', /X11; Linux/],
  ['chromeos', /CrOS/],
  ['desktop', /Windows|Macintosh|X11/],
]);

/** Conditions on the address, the location or the browser never match. */
function matchesCondition(condition: FakeRedirectCondition, visitor: Visitor): boolean {
  const matchValue = condition.matchValue ?? '';
  const parameterValue = new URLSearchParams(visitor.queryString).get(condition.matchKey ?? '');
  switch (condition.type) {
    case 'device':
      return DEVICE_PATTERNS.get(matchValue)?.test(visitor.userAgent) ?? false;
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
