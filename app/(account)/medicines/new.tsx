import type { ReactNode } from 'react';
import { MedicationEditor } from '@/components/medicines/MedicationEditor';

export default function NewMedicineRoute(): ReactNode {
  return <MedicationEditor />;
}
