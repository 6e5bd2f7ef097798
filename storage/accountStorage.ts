import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { parseStored } from '@/storage/json';
import { createShelf, type Identified, type Shelf } from '@/storage/shelf';

export interface ShelfSpec<Item extends Identified> {
  name: string;
  schema: z.ZodType<Item>;
  /** Signing out clears copies of the server's data. What is unsent waits for its owner. */
  holds: 'copies' | 'unsent';
}

export interface AccountStorage {
  shelf<Item extends Identified>(spec: ShelfSpec<Item>): Shelf<Item>;
  countUnsent(): Promise<number>;
  /** Clears the phone, and refuses any later write, such as that of a reply still on its way. */
  close(clear: 'copies' | 'everything'): Promise<void>;
}

async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Keys start with the user's id, so one account can never read or send another's data. */
export async function openAccountStorage(userId: string): Promise<AccountStorage> {
  const root = `account/${userId}/`;
  const stored = await AsyncStorage.multiGet(await keysUnder(root));
  const shelves = new Map<string, unknown>();
  let isOpen = true;

  function shelf<Item extends Identified>({ name, schema, holds }: ShelfSpec<Item>): Shelf<Item> {
    const prefix = `${root}${holds}/${name}/`;
    if (!shelves.has(prefix)) {
      const items = stored
        .filter(([key]) => key.startsWith(prefix))
        .flatMap(([, text]) => parseStored(text, schema) ?? []);
      shelves.set(
        prefix,
        createShelf(prefix, items, () => isOpen),
      );
    }
    return shelves.get(prefix) as Shelf<Item>;
  }

  async function close(clear: 'copies' | 'everything'): Promise<void> {
    isOpen = false;
    const keys = await keysUnder(clear === 'copies' ? `${root}copies/` : root);
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  }

  return { shelf, close, countUnsent: async () => (await keysUnder(`${root}unsent/`)).length };
}
