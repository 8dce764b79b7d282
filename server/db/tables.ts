import type { Db } from './database';

/** How a kind of record is read. The REST routes and sync share it, so they cannot disagree. */
export interface Table<Row> {
  name: string;
  /** A select list that gives the record as the API names it. */
  columns: string;
  /** Which rows count at all. */
  shown: string;
  /** The column that lists sort by; `id` breaks ties. */
  sortBy: string;
  direction: 'asc' | 'desc';
  byId(db: Db, id: string): Promise<Row | undefined>;
  /** In list order. */
  where(db: Db, condition: string, ...values: unknown[]): Promise<Row[]>;
}

type Layout = Pick<Table<unknown>, 'name' | 'columns'> &
  Partial<Pick<Table<unknown>, 'shown' | 'sortBy' | 'direction'>>;

export function table<Row>({
  name,
  columns,
  shown = 'true',
  sortBy = 'created_at',
  direction = 'desc',
}: Layout): Table<Row> {
  const select = `select ${columns} from ${name} where ${shown}`;
  return {
    name,
    columns,
    shown,
    sortBy,
    direction,
    byId: (db, id) => db.first(`${select} and id = $1`, id),
    where: (db, condition, ...values) =>
      db.all(`${select} and ${condition} order by ${sortBy} ${direction}, id ${direction}`, ...values),
  };
}

/**
 * A subquery that gives one page as finished JSON text, which the server sends on unparsed. `limit` and `after` are
 * placeholders. A cursor is the id of the last row seen.
 */
export function pageSql(of: Table<unknown>, condition: string, limit: string, after: string | undefined): string {
  const { name, columns, shown, sortBy, direction } = of;
  const beyond = after
    ? `(${sortBy}, id) ${direction === 'desc' ? '<' : '>'} (select ${sortBy}, id from ${name} where id = ${after})`
    : 'true';
  return `(
    select '{"items":' || coalesce(array_to_json((array_agg(r))[:${limit}::int])::text, '[]') || ',"nextCursor":'
      || case when count(*) > ${limit} then to_json((array_agg(r.id))[${limit}])::text else 'null' end || '}'
    from (
      select ${columns} from ${name} where ${shown} and ${condition} and ${beyond}
      order by ${sortBy} ${direction}, id ${direction} limit ${limit}::int + 1
    ) r)`;
}
