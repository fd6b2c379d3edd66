import pLimit from 'p-limit';
import type { Connection } from '@/platform/database';

type Rows = Connection['rows'];

/** Runs a connection's statements one at a time, in the order in which they were given. */
export interface StatementQueue {
  rows: Rows;
  /**
   * Starts a write within a transaction, and does not wait for its end. SQLite has a thread of its own, so the caller
   * can work out the next write meanwhile. If it fails, no later statement runs, and each throws its error.
   */
  send(source: string, values: readonly unknown[]): Promise<void>;
  /** Waits for what was sent, and throws its error for the last time. Call it before a transaction ends. */
  settle(): Promise<void>;
}

export function statementQueue(run: Rows): StatementQueue {
  const inTurn = pLimit(1);
  let sent: Promise<unknown> | undefined;

  async function settled(): Promise<void> {
    await sent;
    sent = undefined;
  }

  return {
    rows: (source, values) =>
      inTurn(() => (sent ? settled().then(() => run(source, values)) : run(source, values))),
    send: (source, values) =>
      inTurn(async () => {
        await settled();
        sent = run(source, values);
        // The next statement throws it.
        sent.catch(() => undefined);
      }),
    settle: () => inTurn(() => settled().finally(() => (sent = undefined))),
  };
}
