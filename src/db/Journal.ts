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
  /** Calls `listener` after each committed write, before that write's promise resolves. */
  addWriteListener(listener: () => void): void;
}

/** Configures and migrates `connection`. A failed migration changes no data. */
export async function prepareJournal(connection: SqlConnection): Promise<Journal> {
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON");
  await migrateJournal(connection);

  let lastTask: Promise<unknown> = Promise.resolve();
  const writeListeners: (() => void)[] = [];

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = lastTask.then(() => task(connection));
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) =>
      enqueueTask(async () => {
        const result = await runTransaction(connection, task);
        writeListeners.forEach((listener) => listener());
        return result;
      }),
    compact: () =>
      enqueueTask(() => connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)")),
    addWriteListener: (listener) => writeListeners.push(listener),
  };
}
