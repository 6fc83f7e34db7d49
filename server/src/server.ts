import {once} from 'node:events';
import {type Logger, pino} from 'pino';

import {createApp} from './app';
import type {ServerConfig} from './config';
import {createPool} from './database';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  /** Refuses new connections, waits for active responses, then closes the pool. */
  stop(): Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  logger: Logger,
): Promise<RunningServer> {
  const pool = createPool(config.databaseUrl, logger);
  const server = createApp(pool, config.publicUrl, logger).listen(config.port);
  await once(server, 'listening');
  logger.info(
    {port: config.port, publicUrl: config.publicUrl},
    'Server listening',
  );

  async function closeServer() {
    const timeout = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await once(server.close(), 'close');
    clearTimeout(timeout);
    await pool.end();
    logger.info('Server stopped');
  }

  let shutdown: Promise<void> | undefined;
  return {stop: () => (shutdown ??= closeServer())};
}

/** Serves until the process receives SIGINT or SIGTERM. */
export async function runServer(config: ServerConfig): Promise<void> {
  // `on`, not `once`: npm forwards a terminal's SIGINT, so it arrives twice.
  const signal = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startServer(config, pino());
  await signal;
  await server.stop();
}
