/** UTC with whole seconds, such as `2030-01-01T10:00:00Z`. Shlink up to 5.0 rejects milliseconds. */
export function formatApiDate(date: Date): string {
  return date.toISOString().replace(/\.\d{3}Z$/, 'Z');
}
