import {readDatabaseUrl} from '../config';
import {createDatabaseIfMissing, migrateDatabase} from '../database';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const names = await migrateDatabase(databaseUrl);
  console.log(
    names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations',
  );
});
