import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Reads again all that is showing under a key. An empty key means everything. */
export async function refreshReads(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidating alone would keep the answer to a first read that began before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
