/** Makes statements that match the regular expression `pattern` fail, or stay pending, until it is cleared. */
export interface DatabaseFault {
  pattern: string;
  effect: 'fail' | 'block';
}

declare global {
  /** Set by end-to-end tests, or from the browser console. */
  var databaseFault: DatabaseFault | null | undefined;
}

const POLL_INTERVAL_MS = 50;

function getFaultEffect(sql: string) {
  const fault = globalThis.databaseFault;
  return fault && new RegExp(fault.pattern, 'is').test(sql)
    ? fault.effect
    : null;
}

export async function applyDatabaseFault(sql: string): Promise<void> {
  while (getFaultEffect(sql) === 'block') {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (getFaultEffect(sql) === 'fail') {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
}
