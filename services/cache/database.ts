import type { Sqlite, SqlValue } from '../device/ports';
import { takingTurns } from '../timing';
import { migrations } from './migrations';

export interface Reader {
  all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  run(sql: string, ...values: SqlValue[]): Promise<unknown>;
  afterCommit(action: () => void): void;
}

export interface LocalDatabase extends Reader {
  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/**
 * The connection is shared, so a transaction would take in whatever else ran meanwhile, and its rollback would undo
 * that too. Everything therefore takes turns, reads included, which then never see half a sync.
 */
export async function openLocalDatabase(sqlite: Sqlite): Promise<LocalDatabase> {
  const inTurn = takingTurns();
  const all: Reader['all'] = (sql, ...values) => sqlite.getAllAsync(sql, values);

  const write: LocalDatabase['write'] = (work) =>
    inTurn(async () => {
      const actions: (() => void)[] = [];
      await sqlite.execAsync('begin immediate');
      let result;
      try {
        result = await work({
          all,
          run: (sql, ...values) => sqlite.runAsync(sql, values),
          afterCommit: (action) => actions.push(action),
        });
        await sqlite.execAsync('commit');
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        await sqlite.execAsync('rollback').catch(() => undefined);
        throw error;
      }
      actions.forEach((action) => action());
      return result;
    });

  const [{ user_version: applied }] = await all<{ user_version: number }>('pragma user_version');
  for (const [index, step] of migrations.entries()) {
    if (index >= applied) await write(() => sqlite.execAsync(`${step} pragma user_version = ${index + 1};`));
  }

  return {
    write,
    all: (sql, ...values) => inTurn(() => all(sql, ...values)),
    close: () => inTurn(() => sqlite.closeAsync()),
  };
}
