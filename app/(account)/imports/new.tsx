import type { ReactNode } from 'react';
import { ImportFile } from '@/components/imports/ImportFile';

export default function ImportRoute(): ReactNode {
  return <ImportFile />;
}
