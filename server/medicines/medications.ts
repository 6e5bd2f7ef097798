import { withRegimenOf, type Medication, type MedicationFields } from '@/core/medicines/medication';
import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

const MAX_MEDICATIONS = 50;

export function listMedications(db: Db, userId: string): Promise<Medication[]> {
  return db
    .selectFrom('medications')
    .selectAll()
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('active', 'desc')
    .orderBy('name')
    .execute();
}

async function findLocked(trx: Db, userId: string, id: string): Promise<Medication | undefined> {
  await lockUser(trx, userId);
  return trx
    .selectFrom('medications')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function saveMedication(
  db: Db,
  userId: string,
  { id, ...fields }: MedicationFields & { id: string },
  now: Date,
): Promise<Medication> {
  return db.transaction().execute(async (trx) => {
    const before = await findLocked(trx, userId, id);
    const others = (await listMedications(trx, userId)).filter((other) => other.id !== before?.id);
    if (others.length >= MAX_MEDICATIONS) {
      throw new Refusal(
        409,
        'too_many',
        `You can keep ${MAX_MEDICATIONS} medicines. Remove one first.`,
      );
    }

    const regimens = JSON.stringify(withRegimenOf(fields, before?.regimens ?? [], now));
    const row = { ...fields, regimens, removedAt: null };
    return trx
      .insertInto('medications')
      .values({ ...row, userId, id })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(row))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function removeMedication(db: Db, userId: string, id: string, now: Date): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const medication = await findLocked(trx, userId, id);
    if (!medication) throw notFound('medicine');
    const regimens = withRegimenOf({ ...medication, active: false }, medication.regimens, now);
    await trx
      .updateTable('medications')
      .set({ active: false, regimens: JSON.stringify(regimens), removedAt: now.toISOString() })
      .where('userId', '=', userId)
      .where('id', '=', id)
      .execute();
  });
}
