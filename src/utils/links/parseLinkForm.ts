import type { Result } from '../../types/errors';
import type { LinkFields } from '../../types/links';
import { parseTags, type TagsErrorCode } from '../tags/parseTags';
import { parseLongUrl, type LongUrlErrorCode } from '../urls/parseLongUrl';
import { getLinkFormValues, type LinkFormValues } from './linkFormValues';
import { parseMaxVisits, type MaxVisitsErrorCode } from './parseMaxVisits';
import { parseSlug, type SlugErrorCode } from './parseSlug';
import { parseTitle, type TitleErrorCode } from './parseTitle';
import {
  parseValidSince,
  parseValidUntil,
  type ValidSinceErrorCode,
  type ValidUntilErrorCode,
} from './parseValidityDates';

export interface LinkFormErrors {
  longUrl?: LongUrlErrorCode;
  customSlug?: SlugErrorCode;
  title?: TitleErrorCode;
  tags?: TagsErrorCode;
  validUntil?: ValidUntilErrorCode;
  maxVisits?: MaxVisitsErrorCode;
  validSince?: ValidSinceErrorCode;
}

export interface ParsedLinkForm extends LinkFields {
  customSlug: string | null;
  domain: string | null;
}

/**
 * `savedLink` is `null` for a new link. An existing link can break the rules for new input, so a field
 * that the user did not change keeps its saved value without being validated.
 */
export function parseLinkForm(
  values: LinkFormValues,
  savedLink: LinkFields | null,
  now: Date,
): Result<ParsedLinkForm, LinkFormErrors> {
  const savedValues = savedLink && getLinkFormValues(savedLink);
  const errors: LinkFormErrors = {};

  function readResult<Name extends keyof LinkFormErrors, Value>(
    name: Name,
    result: Result<Value, LinkFormErrors[Name]>,
  ): Value | null {
    if (result.ok) return result.value;
    errors[name] = result.error;
    return null;
  }

  function readField<Name extends keyof LinkFormErrors & keyof LinkFields>(
    name: Name,
    result: Result<LinkFields[Name], LinkFormErrors[Name]>,
  ): LinkFields[Name] | null {
    return savedLink && savedValues?.[name] === values[name] ? savedLink[name] : readResult(name, result);
  }

  const parsedForm: ParsedLinkForm = {
    longUrl: readField('longUrl', parseLongUrl(values.longUrl)) ?? '',
    customSlug: readResult('customSlug', parseSlug(values.customSlug)),
    domain: values.domain,
    title: readField('title', parseTitle(values.title)),
    tags: readResult('tags', parseTags(values.tags, savedLink?.tags)) ?? [],
    validUntil: readField('validUntil', parseValidUntil(values, now)),
    maxVisits: readField('maxVisits', parseMaxVisits(values.maxVisits)),
    validSince: readField('validSince', parseValidSince(values)),
    forwardQuery: values.forwardQuery,
    crawlable: values.crawlable,
  };
  return Object.keys(errors).length === 0 ? { ok: true, value: parsedForm } : { ok: false, error: errors };
}
