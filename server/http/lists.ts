import { z } from 'zod';
import { id, text } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { maySeeSql } from '../access/projects';
import { admit, claimsOf, viewerSql, type Viewer } from '../access/viewer';
import type { Conditions } from '../db/conditions';
import { pageSql, type Table } from '../db/tables';
import { idOf, queryOf } from './input';
import { found } from './refusal';
import type { OpenCall } from './route';

const DEFAULT_PAGE = 50;

const paging = z.object({
  cursor: id.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .transform((limit) => Math.min(limit, limits.page))
    .default(DEFAULT_PAGE),
});

export const searchQuery = z.object({ q: text(0, limits.name).default('') });

/** One page of the rows that meet the conditions. */
export async function listPage(call: OpenCall, of: Table<unknown>, { sql, values }: Conditions): Promise<string> {
  const { cursor, limit } = queryOf(call, paging);
  const page = pageSql(of, sql, `$${values.length + 1}`, cursor && `$${values.length + 2}`);
  const row = await call.service.db.one<{ page: string }>(
    `select ${page} as page`,
    ...values,
    limit,
    ...(cursor ? [cursor] : []),
  );
  return row.page;
}

/**
 * Lists a project's records. The session, the access check and the page are one statement, since a round trip to the
 * database costs more than all three. `filter` may use `$4` and up, for the values given to the returned function.
 */
export function projectList(
  of: Table<unknown>,
  filter = 'true',
  filterValues = 0,
): (call: OpenCall, ...values: unknown[]) => Promise<string> {
  const statement = (after?: string): string =>
    viewerSql(
      `case when ${maySeeSql('$2')} then ${pageSql(of, `project_id = $2 and ${filter}`, '$3', after)} end as page`,
    );
  const [firstPage, laterPage] = [statement(), statement(`$${4 + filterValues}`)];

  return async (call, ...values) => {
    const { sessionId } = claimsOf(call);
    const { cursor, limit } = queryOf(call, paging);
    const row = await call.service.db.first<Viewer & { page: string | null }>(
      cursor ? laterPage : firstPage,
      ...[sessionId, idOf(call), limit, ...values, ...(cursor ? [cursor] : [])],
    );
    return found(admit(call, row).page);
  };
}
