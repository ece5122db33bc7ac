/** Android's HTTP client throws on any character outside printable ASCII. */
export function isValidHeaderValue(value: string): boolean {
  return /^[ -~]*$/.test(value);
}
