import type { Job } from '@/server/jobs/job';

/** Every table that names a user follows this delete through its foreign key. */
export const purgeJob: Job = {
  name: 'purge-deleted-accounts',
  cron: '0 * * * *',
  async run({ db }) {
    const due = await db
      .selectFrom('users')
      .select('id')
      .where('deletedRequestedAt', 'is not', null)
      .execute();
    for (const { id } of due) await db.deleteFrom('users').where('id', '=', id).execute();
  },
};
