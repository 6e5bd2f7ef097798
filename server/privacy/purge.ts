import type { Job } from '@/server/jobs/job';

/** Removes expired sessions, and deleted accounts. Every table follows a user by its foreign key. */
export const purgeJob: Job = {
  name: 'purge-deleted-accounts',
  cron: '0 * * * *',
  async run({ db, now }) {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now().toISOString()).execute();

    const due = await db
      .selectFrom('users')
      .select('id')
      .where('deletedRequestedAt', 'is not', null)
      .execute();
    for (const { id } of due) await db.deleteFrom('users').where('id', '=', id).execute();
  },
};
