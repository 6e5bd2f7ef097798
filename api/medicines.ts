import { keepPreviousData, replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ENTRIES_KEY, useTodaysEntries, useUnsentChanges } from '@/api/entries';
import { useKeptList } from '@/api/kept';
import { useMe } from '@/api/me';
import { useRead, useWrite, type Write } from '@/api/requests';
import { entriesOfType } from '@/core/entries/entry';
import { withUnsentChanges } from '@/core/entries/outbox';
import type { Adherence } from '@/core/medicines/adherence';
import type { MedicineLog } from '@/core/medicines/doses';
import type { Medication, MedicationFields } from '@/core/medicines/medication';
import type { Period } from '@/core/time';
import { MEDICATIONS } from '@/storage/medicines';

const MEDICATIONS_KEY = ['medications'];
const ADHERENCE_KEY = [...ENTRIES_KEY, 'adherence'];

export function useMedications(): UseQueryResult<Medication[]> {
  return useKeptList(MEDICATIONS_KEY, MEDICATIONS, async (http) => {
    const { data } = await http.get<{ medications: Medication[] }>('/v1/medications');
    return data.medications;
  });
}

export function useSaveMedication(id: string): Write<MedicationFields> {
  return useWrite([MEDICATIONS_KEY, ADHERENCE_KEY], (http, fields: MedicationFields) =>
    http.put(`/v1/medications/${id}`, fields),
  );
}

export function useRemoveMedication(id: string): Write {
  return useWrite([MEDICATIONS_KEY, ADHERENCE_KEY], (http) => http.delete(`/v1/medications/${id}`));
}

export function useAdherence(memberId: string, period: Period): UseQueryResult<Adherence> {
  return useRead<Adherence>(ADHERENCE_KEY, '/v1/trends/adherence', {
    params: { memberId, ...period },
    placeholderData: keepPreviousData,
  });
}

/**
 * The medicines and their marks since yesterday, sent or not. It stays the same object until one
 * of those changes, so that logging anything else does not plan every reminder again.
 */
export function useMedicineLog(today: string): MedicineLog {
  const zone = useMe().timezone;
  const { data: medications = [] } = useMedications();
  const { data: synced = [] } = useTodaysEntries(today);
  const entries = entriesOfType(withUnsentChanges(synced, useUnsentChanges()), 'medicine');
  const [known, setKnown] = useState<MedicineLog>({ zone, medications, entries });
  const log = replaceEqualDeep(known, { zone, medications, entries });
  if (log !== known) setKnown(log);
  return log;
}
