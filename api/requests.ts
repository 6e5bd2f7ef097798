import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { useAccount } from '@/api/account';
import { refreshReads } from '@/api/refresh';

type ReadOptions<Reply> = Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn'> & {
  params?: object;
};

/** Reads a route. `key` names what it depends on, for a change to refresh. */
export function useRead<Reply>(
  key: QueryKey,
  path: string,
  { params, ...options }: ReadOptions<Reply> = {},
): UseQueryResult<Reply> {
  const { http } = useAccount();
  return useQuery({
    queryKey: [...key, path, params],
    queryFn: async ({ signal }) => (await http.get<Reply>(path, { params, signal })).data,
    ...options,
  });
}

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads a route that answers `{ [field]: items, next }`, as one growing list. */
export function usePages<Item, Field extends string = string>(
  key: QueryKey,
  path: string,
  field: Field,
  params?: object,
  options: { refetchInterval?: number | false } = {},
): Pages<Item> {
  const { http } = useAccount();
  type Page = Record<Field, Item[]> & { next: string | null };
  return useInfiniteQuery({
    queryKey: [...key, 'pages', path, params],
    queryFn: async ({ pageParam, signal }) =>
      (await http.get<Page>(path, { params: { ...params, cursor: pageParam }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page): Item[] => page[field]),
    ...options,
  });
}

export type Write<Input = void, Reply = unknown> = UseMutationResult<Reply, Error, Input>;

/** Changes something on the server, and is pending until the reads under `refreshes` show it. */
export function useWrite<Input = void, Reply = unknown>(
  refreshes: QueryKey[],
  send: (http: AxiosInstance, input: Input) => Promise<AxiosResponse<Reply>>,
): Write<Input, Reply> {
  const { http } = useAccount();
  const queryClient = useQueryClient();
  const refresh = (): Promise<unknown> =>
    Promise.all(refreshes.map((queryKey) => refreshReads(queryClient, queryKey)));
  return useMutation({
    mutationFn: async (input: Input) => (await send(http, input)).data,
    onSuccess: refresh,
    // A refusal often means that the screen was out of date.
    onError: () => void refresh(),
  });
}
