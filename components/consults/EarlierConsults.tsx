import type { ReactNode } from 'react';
import { ConsultCard } from '@/components/consults/ConsultCard';
import { Section } from '@/components/ui/Section';
import { isActive, type Consult } from '@/core/consults/consult';
import { soonestFirst } from '@/core/consults/hours';

export function EarlierConsults({ consults, now }: { consults: Consult[]; now: Date }): ReactNode {
  const over = soonestFirst(consults.filter((consult) => !isActive(consult, now))).reverse();
  if (over.length === 0) return null;
  return (
    <Section title="Past and cancelled">
      {over.map((consult) => (
        <ConsultCard key={consult.id} consult={consult} now={now} />
      ))}
    </Section>
  );
}
