/** Returns the page numbers from 2 to `pageCount`. */
export function listLaterPageNumbers(pageCount: number): number[] {
  return Array.from({ length: pageCount - 1 }, (_, index) => index + 2);
}
