import type {Connection} from './connection';
import {MIGRATIONS} from './migrations';

/** Applies each migration above the stored `user_version` in its own transaction. */
export async function migrateDatabase(
  connection: Connection,
  migrations: readonly (readonly string[])[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }

  for (const [offset, statements] of migrations
    .slice(storedVersion)
    .entries()) {
    await connection.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(
        `PRAGMA user_version = ${storedVersion + offset + 1}`,
      );
    });
  }
}
