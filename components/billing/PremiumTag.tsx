import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';

export function PremiumTag({ isPremium }: { isPremium: boolean }): ReactNode {
  return isPremium ? <Tag label="Premium" icon="star" tone="warning" /> : <Tag label="Free" />;
}
