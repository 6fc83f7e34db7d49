import {createMemoryDatabase} from '../../dev/testing/memoryDatabase';
import {createConnection} from './connection';
import {migrateDatabase} from './migrate';

const FIRST_MIGRATION = ['CREATE TABLE first (id INTEGER)'];
const SECOND_MIGRATION = ['CREATE TABLE second (id INTEGER)'];

async function openConnectionAtVersion1() {
  const database = createMemoryDatabase();
  await database.open();
  const connection = createConnection(database);
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return connection;
}

async function listTables(connection) {
  const rows = await connection.execute(
    'SELECT name FROM sqlite_master ORDER BY name',
  );
  return rows.map(row => row.name);
}

test('only the migrations above the stored version are applied', async () => {
  const connection = await openConnectionAtVersion1();

  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await listTables(connection)).toEqual(['first', 'second']);
});

test('a failed migration leaves the schema unchanged', async () => {
  const connection = await openConnectionAtVersion1();

  const result = migrateDatabase(connection, [
    FIRST_MIGRATION,
    [...SECOND_MIGRATION, 'INVALID'],
  ]);

  await expect(result).rejects.toThrow('syntax error');
  expect(await listTables(connection)).toEqual(['first']);
});

test('a database from a newer release is refused', async () => {
  const connection = await openConnectionAtVersion1();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(
    'version 1 is newer',
  );
});
