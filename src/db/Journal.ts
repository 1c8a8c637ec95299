import { migrateJournal } from "./migrations/migrateJournal";
import { runTransaction } from "./runTransaction";
import type { SqlConnection } from "./SqlConnection";

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * The journal database. Tasks run one at a time, because a transaction does not isolate other
 * queries on its connection. A task must not call `read` or `write`: it would wait for itself.
 */
export interface Journal {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: Task<Result>): Promise<Result>;
  /** Rewrites the database file and empties its WAL file, so that neither holds deleted rows. */
  compact(): Promise<void>;
  /** Returns a number that changes with each write, for caches. */
  getRevision(): number;
}

/** Configures and migrates `connection`. A failed migration changes no data. */
export async function prepareJournal(connection: SqlConnection): Promise<Journal> {
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON");
  await migrateJournal(connection);

  let lastTask: Promise<unknown> = Promise.resolve();
  let revision = 0;

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = lastTask.then(() => task(connection));
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueTask,
    write(task) {
      revision += 1;
      return enqueueTask(() => runTransaction(connection, task));
    },
    compact: () =>
      enqueueTask(() => connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)")),
    getRevision: () => revision,
  };
}
