import type { ReactNode } from 'react';
import { ProgramEditor } from '@/components/programs/ProgramEditor';

export default function NewProgramRoute(): ReactNode {
  return <ProgramEditor />;
}
