import {createContext, use} from 'react';

import type {Connection} from '@/database/connection';

export const ConnectionContext = createContext<Connection | null>(null);

/** Returns the open, migrated database. */
export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection) {
    throw new Error('useConnection() was called outside ConnectionContext');
  }
  return connection;
}
