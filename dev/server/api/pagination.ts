import { createInternalError } from '../http/replies';
import type { Query } from '../types';
import { getQueryValue } from './apiRequest';

export const UNLIMITED_PAGE_SIZE = -1;

interface ItemSource<Item> {
  length: number;
  slice: (start: number, end: number) => Item[];
}

interface Page {
  data: unknown[];
  pagination: Record<string, number>;
}

/** An absent, zero or non-numeric `page` or `itemsPerPage` gets its default. */
export function createPage<Item>(
  source: ItemSource<Item>,
  query: Query,
  defaultPageSize: number,
  serializeItem: (item: Item) => unknown,
): Page {
  const currentPage = Math.max(parseInt(getQueryValue(query, 'page') ?? '', 10) || 1, 1);
  const requestedSize = parseInt(getQueryValue(query, 'itemsPerPage') ?? '', 10) || defaultPageSize;
  const itemsPerPage = requestedSize < 0 ? Math.max(source.length, 1) : requestedSize;
  const pagesCount = Math.max(Math.ceil(source.length / itemsPerPage), 1);
  if (currentPage > pagesCount) {
    throw createInternalError();
  }
  const data = source.slice((currentPage - 1) * itemsPerPage, currentPage * itemsPerPage).map(serializeItem);
  return {
    data,
    pagination: {
      currentPage,
      pagesCount,
      itemsPerPage,
      itemsInCurrentPage: data.length,
      totalItems: source.length,
    },
  };
}
