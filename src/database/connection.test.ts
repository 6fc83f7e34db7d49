import {openTestConnection} from '../../dev/testing/memoryDatabase';
import {insertRows} from './insertRows';

async function openConnectionWithTable() {
  const connection = await openTestConnection();
  await connection.execute('CREATE TABLE notes (text TEXT)');
  return connection;
}

test('a transaction commits when its operation resolves', async () => {
  const connection = await openConnectionWithTable();

  await connection.runTransaction(transaction =>
    transaction.execute('INSERT INTO notes VALUES (?)', ['committed']),
  );

  expect(await connection.execute('SELECT text FROM notes')).toEqual([
    {text: 'committed'},
  ]);
});

test('a transaction rolls back when its operation rejects', async () => {
  const connection = await openConnectionWithTable();

  const result = connection.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO notes VALUES (?)', ['rolled back']);
    throw new Error('operation failed');
  });

  await expect(result).rejects.toThrow('operation failed');
  expect(await connection.execute('SELECT text FROM notes')).toEqual([]);
});

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const connection = await openConnectionWithTable();

  await Promise.allSettled([
    connection.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO notes VALUES (?)', ['import']);
      throw new Error('import failed');
    }),
    connection.execute('INSERT INTO notes VALUES (?)', ['lot']),
  ]);

  expect(await connection.execute('SELECT text FROM notes')).toEqual([
    {text: 'lot'},
  ]);
});

test('insertRows stores more rows than one statement has parameters', async () => {
  const connection = await openConnectionWithTable();
  const rows = Array.from({length: 2500}, (_, index) => [`row ${index}`]);

  await insertRows(connection, 'notes', ['text'], rows);

  expect(
    await connection.execute('SELECT COUNT(*) AS count FROM notes'),
  ).toEqual([{count: 2500}]);
});
