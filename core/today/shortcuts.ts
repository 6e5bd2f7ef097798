import type { Condition, Profile } from '@/core/accounts/user';

type Shortcut = 'glucose' | 'meal' | 'weight' | 'steps' | 'sleep';

const GLUCOSE_CONDITIONS: Condition[] = ['type1', 'type2', 'prediabetes'];
const EVERYDAY: Shortcut[] = ['meal', 'weight', 'steps', 'sleep'];

type Health = Pick<Profile, 'conditions' | 'goals'>;

export function tracksGlucose({ conditions, goals }: Health): boolean {
  return (
    goals.includes('bloodSugar') ||
    conditions.some((condition) => GLUCOSE_CONDITIONS.includes(condition))
  );
}

/** Ordered by the profile and not by what is logged, so that no button moves between visits. */
export function shortcutsFor(health: Health): Shortcut[] {
  return tracksGlucose(health) ? ['glucose', ...EVERYDAY] : [...EVERYDAY, 'glucose'];
}
