import { z } from 'zod/v3';

import { COUNTRY_CODES } from '../../constants/countryCodes';
import type { Result } from '../../types/errors';
import type { RedirectCondition } from '../../types/redirectRules';
import { cleanAsciiInput, cleanInput } from '../cleanInput';
import { hasMatchKey } from './redirectConditions';

export type ConditionErrorCode =
  | 'required'
  | 'choiceRequired'
  | 'dateRequired'
  | 'tooLong'
  | 'invalidParameterName'
  | 'invalidLanguage'
  | 'invalidCountry'
  | 'invalidAddress';

export interface ConditionErrors {
  matchKey?: ConditionErrorCode;
  matchValue?: ConditionErrorCode;
}

type FieldResult = Result<string | null, ConditionErrorCode>;

const MAX_FIELD_LENGTH = 512;
const UNUSED_FIELD: FieldResult = { ok: true, value: null };
const ipv4Schema = z.string().ip({ version: 'v4' });

export function parseRedirectCondition({
  type,
  matchKey,
  matchValue,
}: RedirectCondition): Result<RedirectCondition, ConditionErrors> {
  const key = hasMatchKey(type) ? parseParameterName(matchKey ?? '') : UNUSED_FIELD;
  const value = parseMatchValue(type, matchValue ?? '');
  if (key.ok && value.ok) {
    return { ok: true, value: { type, matchKey: key.value, matchValue: value.value } };
  }
  return {
    ok: false,
    error: { matchKey: key.ok ? undefined : key.error, matchValue: value.ok ? undefined : value.error },
  };
}

function parseMatchValue(type: string, input: string): FieldResult {
  switch (type) {
    case 'any-value-query-param':
    case 'valueless-query-param':
      return UNUSED_FIELD;
    case 'device':
    case 'browser':
      return input === '' ? { ok: false, error: 'choiceRequired' } : { ok: true, value: input };
    case 'before-date':
    case 'after-date':
      return input === '' ? { ok: false, error: 'dateRequired' } : { ok: true, value: input };
    case 'language':
      return parseLanguage(input);
    case 'geolocation-country-code':
      return parseCountryCode(input);
    case 'ip-address':
      return parseAddressPattern(input);
    default:
      return parseText(input);
  }
}

function parseText(input: string): FieldResult {
  const text = cleanInput(input);
  if (text === '') return { ok: false, error: 'required' };
  return text.length > MAX_FIELD_LENGTH ? { ok: false, error: 'tooLong' } : { ok: true, value: text };
}

function parseParameterName(input: string): FieldResult {
  const name = cleanInput(input).replace(/^[?&]|=$/g, '');
  return /[\s=&#]/.test(name) ? { ok: false, error: 'invalidParameterName' } : parseText(name);
}

function parseLanguage(input: string): FieldResult {
  const [, language, region] = /^([a-z]{2,3})(?:[-_]([a-z]{2}|\d{3}))?$/i.exec(cleanAsciiInput(input)) ?? [];
  if (language === undefined) return { ok: false, error: 'invalidLanguage' };
  return {
    ok: true,
    value: language.toLowerCase() + (region === undefined ? '' : `-${region.toUpperCase()}`),
  };
}

function parseCountryCode(input: string): FieldResult {
  const code = cleanAsciiInput(input).toUpperCase();
  return COUNTRY_CODES.includes(code) ? { ok: true, value: code } : { ok: false, error: 'invalidCountry' };
}

/** Accepts an IPv4 address, a CIDR block, or an address with `*` for whole octets. */
function parseAddressPattern(input: string): FieldResult {
  const pattern = cleanAsciiInput(input);
  const address = pattern.includes('/')
    ? pattern.replace(/\/(?:[12]?\d|3[0-2])$/, '')
    : pattern
        .split('.')
        .map(octet => (octet === '*' ? '0' : octet))
        .join('.');
  return ipv4Schema.safeParse(address).success
    ? { ok: true, value: pattern }
    : { ok: false, error: 'invalidAddress' };
}
