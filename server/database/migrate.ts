import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '@/server/database/connect';
import { MIGRATIONS } from '@/server/database/migrations';

/** Safe when instances start together: the migrator takes a lock in PostgreSQL first. */
export async function migrate(db: Db): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      up: async (trx) => {
        await sql.raw(statements).execute(trx);
      },
    };
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
