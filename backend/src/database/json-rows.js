import { toIso } from '@storage/rules';

/** SQL for a subquery's rows as one JSON array. */
export const jsonRows = (select) => `(SELECT coalesce(json_agg(r), '[]') FROM (${select}) r)`;

/** SQL for a subquery's only row as a JSON object, or null. */
export const jsonRow = (select) => `(SELECT row_to_json(r) FROM (${select}) r)`;

// Several times as fast as going through a Date.
const rewrite = (instant) =>
  instant.endsWith?.('+00:00')
    ? `${instant.slice(0, 19)}.${instant.slice(20, -6).padEnd(3, '0')}Z`
    : toIso(instant);

/** PostgreSQL's JSON writes instants as "…+00:00", and the API promises "…Z". */
export function withIsoInstants(row) {
  for (const key in row) {
    if (row[key] && (key === 'at' || key.endsWith('At'))) row[key] = rewrite(row[key]);
  }
  return row;
}
