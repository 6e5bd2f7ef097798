import { randomBytes } from 'node:crypto';
import { administer, siblingUrl } from '@/dev/database';
import { connect } from '@/server/database/connect';
import { migrate } from '@/server/database/migrate';

/** A database of its own, beside the one at DATABASE_URL. */
export async function createEmptyDatabase() {
  const name = `evenkeel_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = siblingUrl(name);
  const db = connect(url);

  async function drop() {
    await db.destroy();
    await administer(`drop database ${name} with (force)`);
  }

  return { name, url, db, drop };
}

export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrate(database.db);
  return database;
}
