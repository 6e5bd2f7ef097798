import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useMedications } from '@/api/medicines';
import { MedicationEditor } from '@/components/medicines/MedicationEditor';

export default function EditMedicineRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data } = useMedications();
  // Read once, so that removing it does not take the form away before it can close.
  const [medication] = useState(data?.find((listed) => listed.id === id));
  return medication ? <MedicationEditor medication={medication} /> : <Redirect href="/medicines" />;
}
