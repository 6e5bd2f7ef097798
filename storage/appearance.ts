import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStored } from '@/storage/json';

const KEY = 'appearance';

const appearanceSchema = z.object({
  mode: z.enum(['system', 'light', 'dark']),
  accent: z.enum(['green', 'blue', 'orange', 'purple', 'red', 'teal']),
});
export type Appearance = z.infer<typeof appearanceSchema>;

export async function readAppearance(): Promise<Appearance> {
  const text = await AsyncStorage.getItem(KEY).catch(() => null);
  return parseStored(text, appearanceSchema) ?? { mode: 'system', accent: 'green' };
}

export function writeAppearance(appearance: Appearance): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(appearance));
}
