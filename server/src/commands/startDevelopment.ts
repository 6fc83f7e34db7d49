import {readDatabaseUrl, readServerConfig} from '../config';
import {createDatabaseIfMissing, migrateDatabase} from '../database';
import {getErrorMessage} from '../errors';
import {runServer} from '../server';
import {runCommand} from './runCommand';

await runCommand(async () => {
  try {
    await createDatabaseIfMissing(readDatabaseUrl());
  } catch (error) {
    throw new Error(
      `Dataset server not started: set DATABASE_URL to a reachable PostgreSQL database (${getErrorMessage(error)})`,
      {cause: error},
    );
  }

  const config = readServerConfig();
  await migrateDatabase(config.databaseUrl);
  await runServer(config);
});
