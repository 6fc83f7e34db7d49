import {openDatabase} from '@/database/openDatabase';

import {createMemoryDatabase} from '../../../dev/testing/memoryDatabase';
import {createSqliteNativeModule} from '../../../dev/testing/sqliteNativeModule';

/** Reloads the library, which keeps its open databases in module state. */
function createAdapter(file = createMemoryDatabase()) {
  jest.resetModules();
  jest.requireActual('react-native').NativeModules.SQLite =
    createSqliteNativeModule(file);
  return jest.requireActual('./sqlDatabase').createSqlDatabase();
}

async function openConnectionWithTable() {
  const connection = await openDatabase(createAdapter());
  await connection.execute(
    'CREATE TABLE samples (name TEXT, easting REAL, remarks TEXT)',
  );
  return connection;
}

test('text, numbers and null are read back as they were written', async () => {
  const connection = await openConnectionWithTable();

  await connection.execute('INSERT INTO samples VALUES (?, ?, ?)', [
    'Las Piñas',
    497495.895,
    null,
  ]);

  expect(await connection.execute('SELECT * FROM samples')).toEqual([
    {name: 'Las Piñas', easting: 497495.895, remarks: null},
  ]);
});

test('a failed statement rejects with the message of SQLite', async () => {
  const connection = await openConnectionWithTable();

  await expect(connection.execute('SELECT * FROM missing')).rejects.toThrow(
    'no such table: missing',
  );
});

test('a transaction stays open across awaits, so a late failure rolls it back', async () => {
  const connection = await openConnectionWithTable();

  await Promise.allSettled([
    connection.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO samples (name) VALUES ('first')");
      await new Promise(resolve => setTimeout(resolve));
      await transaction.execute('INSERT INTO missing VALUES (1)');
    }),
  ]);

  expect(await connection.execute('SELECT * FROM samples')).toEqual([]);
});

test('open rejects when the file cannot be opened', async () => {
  const file = createMemoryDatabase();
  jest.spyOn(file, 'open').mockRejectedValue(new Error('disk I/O error'));

  await expect(createAdapter(file).open()).rejects.toThrow(
    'Could not open database',
  );
});

test('open can be retried after a failure', async () => {
  const file = createMemoryDatabase();
  jest.spyOn(file, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  const adapter = createAdapter(file);
  await Promise.allSettled([adapter.open()]);

  await adapter.open();

  expect(await adapter.execute('SELECT 7 AS value', [])).toEqual([{value: 7}]);
});
