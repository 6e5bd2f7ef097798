import type { ReactNode } from 'react';
import { DayView } from '@/components/trends/DayView';
import { TrendRoute } from '@/components/trends/TrendRoute';

export default function DayRoute(): ReactNode {
  return <TrendRoute screen={DayView} />;
}
