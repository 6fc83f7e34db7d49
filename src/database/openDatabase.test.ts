import {createMemoryDatabase} from '../../dev/testing/memoryDatabase';
import {openDatabase} from './openDatabase';

test('a write after a remount does not join a transaction from before it', async () => {
  const database = createMemoryDatabase();
  const firstConnection = await openDatabase(database);
  const secondConnection = await openDatabase(database);
  await firstConnection.execute('CREATE TABLE notes (text TEXT)');

  await Promise.allSettled([
    firstConnection.runTransaction(() =>
      Promise.reject(new Error('import failed')),
    ),
    secondConnection.execute("INSERT INTO notes VALUES ('kept')"),
  ]);

  expect(await secondConnection.execute('SELECT text FROM notes')).toEqual([
    {text: 'kept'},
  ]);
});
