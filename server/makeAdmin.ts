import { makeAdmin } from '@/server/accounts/directory';
import { runCommand } from '@/server/command';
import { databaseSettingsSchema, readSettings } from '@/server/config';
import { connect } from '@/server/database/connect';

runCommand(async () => {
  const db = connect(readSettings(databaseSettingsSchema, process.env).DATABASE_URL);
  const admin = await makeAdmin(db, process.argv[2] ?? '');
  console.log(`${admin.name || 'That account'} is now an admin.`);
  await db.destroy();
});
