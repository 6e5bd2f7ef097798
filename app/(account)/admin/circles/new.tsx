import type { ReactNode } from 'react';
import { CircleEditor } from '@/components/circles/CircleEditor';

export default function NewCircleRoute(): ReactNode {
  return <CircleEditor />;
}
