import { randomUUID } from 'node:crypto';
import { withRegimenOf } from '@/core/medicines/medication';

export function medicationFields(fields = {}) {
  return {
    name: 'Metformin',
    dose: '500 mg',
    frequency: 'daily',
    schedule: ['08:00'],
    weekdays: [],
    active: true,
    ...fields,
  };
}

/** The medicine after an edit made at `instant`. */
export function changed(before, changes, instant) {
  const after = { ...before, ...changes };
  return { ...after, regimens: withRegimenOf(after, before.regimens, new Date(instant)) };
}

export function medication(fields = {}, addedAt = '2027-01-01T00:00:00Z') {
  return changed({ id: randomUUID(), regimens: [] }, medicationFields(fields), addedAt);
}

export async function addMedication(member, fields = {}, id = randomUUID()) {
  return (await member.put(`/v1/medications/${id}`, medicationFields(fields))).data;
}

export function mark({ id, dose }, takenAt, value = {}) {
  return {
    id: randomUUID(),
    type: 'medicine',
    source: 'manual',
    takenAt: new Date(takenAt).toISOString(),
    value: { medicationId: id, dose, status: 'taken', ...value },
  };
}
