export type SortValue = string | number;

/** Matches as `LIKE '%term%'` does, where `%` and `_` in the term are wildcards. */
export function createLikePattern(term: string): RegExp {
  const escapedTerm = term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(escapedTerm.replace(/%+/g, '.*').replace(/_/g, '.'), 'is');
}

/** Sorts in place with binary collation, so uppercase comes before lowercase. Ties keep their order. */
export function sortRows<Row>(
  rows: Row[],
  getSortValue: (row: Row) => SortValue,
  isDescending: boolean,
): Row[] {
  const direction = isDescending ? -1 : 1;
  return rows.sort((firstRow, secondRow) => {
    const firstValue = getSortValue(firstRow);
    const secondValue = getSortValue(secondRow);
    if (firstValue === secondValue) {
      return 0;
    }
    return firstValue < secondValue ? -direction : direction;
  });
}
