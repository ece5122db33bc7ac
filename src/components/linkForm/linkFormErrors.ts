import type { TFunction } from 'i18next';
import type { Resolver } from 'react-hook-form';

import { getErrorMessage } from '../../localization/getErrorMessage';
import type { ShlinkError } from '../../types/errors';
import type { LinkFields } from '../../types/links';
import type { LinkFormValues } from '../../utils/links/linkFormValues';
import { parseLinkForm, type LinkFormErrors, type ParsedLinkForm } from '../../utils/links/parseLinkForm';

interface FieldMessage {
  name: keyof LinkFormErrors;
  message: string;
}

/** The fields that can show an error, from top to bottom. */
export const FIELD_NAMES = [
  'longUrl',
  'customSlug',
  'title',
  'tags',
  'validUntil',
  'maxVisits',
  'validSince',
] as const;

function translateErrors(t: TFunction, errors: LinkFormErrors): FieldMessage[] {
  const messages = {
    longUrl: errors.longUrl && t(`linkForm.errors.longUrl.${errors.longUrl}`),
    customSlug: errors.customSlug && t(`linkForm.errors.slug.${errors.customSlug}`),
    title: errors.title && t(`linkForm.errors.title.${errors.title}`),
    tags: errors.tags && t(`linkForm.errors.tags.${errors.tags}`),
    validUntil: errors.validUntil && t(`linkForm.errors.validUntil.${errors.validUntil}`),
    maxVisits: errors.maxVisits && t(`linkForm.errors.maxVisits.${errors.maxVisits}`),
    validSince: errors.validSince && t(`linkForm.errors.validSince.${errors.validSince}`),
  };
  return FIELD_NAMES.flatMap(name => (messages[name] ? [{ name, message: messages[name] }] : []));
}

export function createLinkFormResolver(
  t: TFunction,
  savedLink: LinkFields | null,
): Resolver<LinkFormValues, unknown, ParsedLinkForm> {
  return values => {
    const result = parseLinkForm(values, savedLink, new Date());
    if (result.ok) {
      return { values: result.value, errors: {} };
    }
    const entries = translateErrors(t, result.error).map(
      ({ name, message }) => [name, { type: 'validate', message }] as const,
    );
    return { values: {}, errors: Object.fromEntries(entries) };
  };
}

/** Returns no entry for an error that concerns the request as a whole. */
export function getRejectedFields(t: TFunction, error: ShlinkError): FieldMessage[] {
  if (error.kind === 'slugTaken') {
    return [{ name: 'customSlug', message: getErrorMessage(t, error) }];
  }
  const rejectedNames = error.kind === 'invalidData' ? error.fields : [];
  return FIELD_NAMES.filter(name => rejectedNames.includes(name)).map(name => ({
    name,
    message: t('linkForm.errors.rejectedByServer'),
  }));
}
