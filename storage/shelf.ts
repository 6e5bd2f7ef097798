import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Identified {
  id: string;
}

/**
 * A list kept on the phone under one key an item, so a write costs the same however long it is.
 * A change shows in `list()` only once it is on disk. Items have no order after a restart.
 */
export interface Shelf<Item extends Identified> {
  list: () => Item[];
  get: (id: string) => Item | undefined;
  put: (item: Item) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Replaces or removes an item, unless it was changed since it was read. */
  settle: (item: Item, outcome: Item | null) => Promise<void>;
  /** Writes only what differs. */
  replaceAll: (items: Item[]) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

export class StorageError extends Error {
  constructor(cause: unknown) {
    super('This could not be saved on your phone. Free up some space and try again.', { cause });
  }
}

export function createShelf<Item extends Identified>(
  prefix: string,
  stored: Item[],
  isOpen: () => boolean,
): Shelf<Item> {
  const items = new Map(stored.map((item) => [item.id, item]));
  const listeners = new Set<() => void>();
  let snapshot = stored;
  let lastChange: Promise<unknown> = Promise.resolve();

  async function write(id: string, item: Item | null): Promise<void> {
    if (!isOpen()) throw new Error('This account is signed out');
    if (item) {
      await AsyncStorage.setItem(prefix + id, JSON.stringify(item));
      items.set(id, item);
    } else {
      await AsyncStorage.removeItem(prefix + id);
      items.delete(id);
    }
  }

  function announce(): void {
    snapshot = [...items.values()];
    for (const listener of listeners) listener();
  }

  /** One change at a time, so that memory and disk agree on which came last. */
  function inTurn(change: () => Promise<void>): Promise<void> {
    const done = lastChange.then(change).then(announce, (cause: unknown) => {
      throw new StorageError(cause);
    });
    lastChange = done.catch(() => {});
    return done;
  }

  return {
    list: () => snapshot,
    get: (id) => items.get(id),
    put: (item) => inTurn(() => write(item.id, item)),
    remove: (id) => inTurn(() => write(id, null)),
    settle: (item, outcome) =>
      inTurn(async () => {
        if (items.get(item.id) === item) await write(item.id, outcome);
      }),
    replaceAll: (wanted) =>
      inTurn(async () => {
        const unwanted = new Set(items.keys());
        for (const item of wanted) {
          unwanted.delete(item.id);
          if (JSON.stringify(items.get(item.id)) !== JSON.stringify(item)) {
            await write(item.id, item);
          }
        }
        for (const id of unwanted) await write(id, null);
      }),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
