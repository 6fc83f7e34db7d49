import {readDatabaseUrl} from '../config';
import {migrateDatabase} from '../database';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl());
  console.log(
    names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations',
  );
});
