import { AsyncLocalStorage } from 'node:async_hooks';

export type MemoryStore = {
  /** Rows are replaced and never mutated, so that a transaction can restore them. */
  getTable: <Row>(name: string) => Map<string, Row>;
  /** Runs transactions one at a time, which stands in for row locks, and restores every table on failure. */
  runTransaction: <Result>(operation: () => Promise<Result>) => Promise<Result>;
};

type UndoEntry = () => void;

export const createMemoryStore = (): MemoryStore => {
  const tables = new Map<string, Map<string, unknown>>();
  const undoLogs = new AsyncLocalStorage<UndoEntry[]>();
  let lastTransaction: Promise<unknown> = Promise.resolve();

  class Table extends Map<string, unknown> {
    override set(key: string, row: unknown): this {
      this.recordUndo(key);
      return super.set(key, row);
    }

    override delete(key: string): boolean {
      this.recordUndo(key);
      return super.delete(key);
    }

    private recordUndo(key: string): void {
      const previousRow = this.get(key);
      undoLogs
        .getStore()
        ?.push(() => (previousRow === undefined ? super.delete(key) : super.set(key, previousRow)));
    }
  }

  const runWithRollback = async <Result>(operation: () => Promise<Result>): Promise<Result> => {
    const undoLog: UndoEntry[] = [];
    try {
      return await undoLogs.run(undoLog, operation);
    } catch (error) {
      for (const undo of undoLog.toReversed()) undo();
      throw error;
    }
  };

  return {
    getTable: <Row>(name: string) => {
      const table = tables.get(name) ?? new Table();
      tables.set(name, table);
      return table as Map<string, Row>;
    },
    runTransaction: (operation) => {
      const transaction = lastTransaction.then(() => runWithRollback(operation));
      lastTransaction = transaction.catch(() => undefined);
      return transaction;
    },
  };
};
