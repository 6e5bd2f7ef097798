import type { ReactNode } from 'react';
import { FigureRow, type Figure } from '@/components/trends/FigureRow';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import type { Person } from '@/core/accounts/user';
import type { Period } from '@/core/time';

/** What every chart of a period is given. */
export interface TrendView {
  person: Person;
  period: Period;
  rangeChip: ReactNode;
}

interface ChartCardProps {
  title: string;
  tag?: string;
  rangeChip: ReactNode;
  figures: Figure[];
  children: ReactNode;
}

export function ChartCard({ title, tag, rangeChip, figures, children }: ChartCardProps): ReactNode {
  const accessory = (
    <>
      {tag !== undefined && <Tag label={tag} />}
      {rangeChip}
    </>
  );
  return (
    <Card title={title} accessory={accessory}>
      {children}
      <FigureRow figures={figures} />
    </Card>
  );
}
