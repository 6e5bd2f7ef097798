import type { IconName } from '@/components/ui/Icon';
import type { ToneName } from '@/constants/theme';
import type { Draft, EntryType } from '@/core/entries/entry';

export interface Look {
  icon: IconName;
  tone: ToneName;
}

/** Each kind of entry has one icon and colour, wherever it appears. */
export const LOOKS: Record<EntryType | 'weight', Look> = {
  glucose: { icon: 'water-outline', tone: 'teal' },
  meal: { icon: 'restaurant-outline', tone: 'orange' },
  activity: { icon: 'footsteps-outline', tone: 'green' },
  weight: { icon: 'scale-outline', tone: 'blue' },
  vital: { icon: 'heart-outline', tone: 'red' },
  sleep: { icon: 'moon-outline', tone: 'purple' },
  medicine: { icon: 'medkit-outline', tone: 'blue' },
};

export function lookOf(entry: Draft): Look {
  return entry.type === 'vital' && entry.value.kind === 'weight' ? LOOKS.weight : LOOKS[entry.type];
}
