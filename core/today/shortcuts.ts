import type { Condition, Profile } from '@/core/accounts/user';

type Shortcut = 'glucose' | 'meal' | 'weight' | 'steps' | 'sleep';

const GLUCOSE_CONDITIONS: Condition[] = ['type1', 'type2', 'prediabetes'];
const EVERYDAY: Shortcut[] = ['meal', 'weight', 'steps', 'sleep'];

/** Ordered by the profile and not by what is logged, so that no button moves between visits. */
export function shortcutsFor({
  conditions,
  goals,
}: Pick<Profile, 'conditions' | 'goals'>): Shortcut[] {
  const tracksGlucose =
    goals.includes('bloodSugar') ||
    conditions.some((condition) => GLUCOSE_CONDITIONS.includes(condition));
  return tracksGlucose ? ['glucose', ...EVERYDAY] : [...EVERYDAY, 'glucose'];
}
