import { createInternalError, createInvalidDataError } from '../http/replies';
import { toUnixSecond } from '../store/toUnixSecond';
import type { ServerSettings } from '../types';
import { hasFeature } from '../versionFeatures';

const ISO_DATE = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?)?$/;
const ATOM_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:?\d\d)$/;
const DATE_ONLY = /^\d{4}-\d\d-\d\d$/;

function formatOffset({ utcOffsetMinutes }: ServerSettings): string {
  const minutes = Math.abs(utcOffsetMinutes);
  const parts = [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0'));
  return (utcOffsetMinutes < 0 ? '-' : '+') + parts.join(':');
}

export function formatServerDate(date: Date, settings: ServerSettings): string {
  const localTime = new Date(date.getTime() + settings.utcOffsetMinutes * 60_000);
  return localTime.toISOString().slice(0, 19) + formatOffset(settings);
}

/** Truncates to seconds. A value without an offset is in the server's zone, and a blank one means now. */
export function parseLenientDate(text: string, settings: ServerSettings): Date {
  if (text === '') {
    return new Date(toUnixSecond(settings.getNow()) * 1000);
  }
  const [, day = '', time = '00:00', offset = formatOffset(settings)] = ISO_DATE.exec(text) ?? [];
  const date = new Date(`${day}T${time}${offset}`);
  if (day === '' || Number.isNaN(date.getTime())) {
    throw createInternalError();
  }
  return date;
}

/** Parses a date in the body of a link request. */
export function parseLinkDate(fieldName: string, text: string, settings: ServerSettings): Date | null {
  if (!hasFeature(settings, 'lenientInput')) {
    if (text === '') {
      return null;
    }
    if (!ATOM_DATE.test(text)) {
      throw createInvalidDataError([fieldName]);
    }
  }
  return parseLenientDate(text, settings);
}

export function parseLinkFilterDate(fieldName: string, text: string, settings: ServerSettings): Date | null {
  return DATE_ONLY.test(text) ? parseLenientDate(text, settings) : parseLinkDate(fieldName, text, settings);
}
