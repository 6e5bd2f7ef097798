import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useSyncExternalStore } from 'react';
import { useAccount } from '@/api/account';
import type { ShelfSpec } from '@/storage/accountStorage';
import type { Identified, Shelf } from '@/storage/shelf';

export function useShelf<Item extends Identified>(spec: ShelfSpec<Item>): Shelf<Item> {
  return useAccount().storage.shelf(spec);
}

export function useShelfItems<Item extends Identified>(spec: ShelfSpec<Item>): Item[] {
  const shelf = useShelf(spec);
  return useSyncExternalStore(shelf.subscribe, shelf.list);
}

/** A short list from the server, with a copy on the phone that shows at once and offline. */
export function useKeptList<Item extends Identified>(
  queryKey: QueryKey,
  spec: ShelfSpec<Item>,
  fetchItems: (http: AxiosInstance) => Promise<Item[]>,
): UseQueryResult<Item[]> {
  const { http } = useAccount();
  const shelf = useShelf(spec);
  return useQuery({
    queryKey,
    queryFn: async () => {
      const items = await fetchItems(http);
      // On a full disk the list is still worth showing.
      await shelf.replaceAll(items).catch(() => {});
      return items;
    },
    initialData: () => (shelf.list().length > 0 ? shelf.list() : undefined),
    initialDataUpdatedAt: 0,
  });
}
