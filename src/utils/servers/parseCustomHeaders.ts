import type { Result } from '../../types/errors';
import { cleanAsciiInput } from '../cleanInput';
import { isValidHeaderValue } from './isValidHeaderValue';

export interface HeaderRow {
  name: string;
  value: string;
}

export type HeaderErrorCode =
  'nameRequired' | 'invalidName' | 'reservedName' | 'duplicateName' | 'valueRequired' | 'invalidValue';

export interface HeaderError {
  rowIndex: number;
  field: keyof HeaderRow;
  code: HeaderErrorCode;
}

/** The `token` rule of RFC 9110. */
const HEADER_NAME = /^[\w!#$%&'*+.^`|~-]+$/;

/** The headers that the app or the platform's HTTP client sets. */
const RESERVED_NAMES = [
  'accept',
  'accept-encoding',
  'connection',
  'content-length',
  'content-type',
  'host',
  'transfer-encoding',
  'x-api-key',
];

function findRowError(
  { name, value }: HeaderRow,
  previousRows: HeaderRow[],
): Omit<HeaderError, 'rowIndex'> | null {
  const lowercaseName = name.toLowerCase();
  if (name === '') return { field: 'name', code: 'nameRequired' };
  if (!HEADER_NAME.test(name)) return { field: 'name', code: 'invalidName' };
  if (RESERVED_NAMES.includes(lowercaseName)) return { field: 'name', code: 'reservedName' };
  if (previousRows.some(row => row.name.toLowerCase() === lowercaseName)) {
    return { field: 'name', code: 'duplicateName' };
  }
  if (value === '') return { field: 'value', code: 'valueRequired' };
  if (!isValidHeaderValue(value)) return { field: 'value', code: 'invalidValue' };
  return null;
}

/** Ignores blank rows and reports the first invalid one. A colon after a name is dropped. */
export function parseCustomHeaders(rows: readonly HeaderRow[]): Result<Record<string, string>, HeaderError> {
  const headers: HeaderRow[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const header = { name: cleanAsciiInput(row.name).replace(/:$/, ''), value: cleanAsciiInput(row.value) };
    if (header.name === '' && header.value === '') continue;

    const error = findRowError(header, headers);
    if (error !== null) return { ok: false, error: { rowIndex, ...error } };
    headers.push(header);
  }
  return { ok: true, value: Object.fromEntries(headers.map(({ name, value }) => [name, value])) };
}
