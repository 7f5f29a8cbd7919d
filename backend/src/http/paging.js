import { DEFAULT_PAGE_SIZE, idCheck, MAX_PAGE_SIZE, numberCheck, optional } from '@storage/rules';
import { defineDto } from './dto';

export const pageChecks = {
  limit: optional(numberCheck('Limit', { min: 1, max: MAX_PAGE_SIZE, whole: true })),
  cursor: optional(idCheck('Cursor')),
};

export const PageQuery = defineDto('PageQuery', pageChecks);

export const pageLimit = (query) => query.limit ?? DEFAULT_PAGE_SIZE;

/** Prisma arguments for a page. The one extra row tells `toPage` that there is a next one. */
export const newestFirst = (query, filter) => ({
  where: query.cursor ? { ...filter, id: { lt: query.cursor } } : filter,
  orderBy: { id: 'desc' },
  take: pageLimit(query) + 1,
});

export function toPage(rows, query, present = (row) => row) {
  const shown = rows.slice(0, pageLimit(query));
  return {
    items: shown.map((row) => present(row)),
    nextCursor: rows.length > shown.length ? shown.at(-1).id : null,
  };
}
