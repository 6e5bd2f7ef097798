import type { ReactNode } from 'react';
import { ReportScreen } from '@/components/trends/ReportScreen';
import { TrendRoute } from '@/components/trends/TrendRoute';

export default function ReportRoute(): ReactNode {
  return <TrendRoute screen={ReportScreen} />;
}
