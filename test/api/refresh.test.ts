import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { refreshReads } from '@/api/refresh';

test('a first read that was under way before a change is read again', async () => {
  const queryClient = new QueryClient();
  let onServer = 'before';
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 10, onServer));
  const stopWatching = new QueryObserver(queryClient, { queryKey: ['entries'], queryFn }).subscribe(
    () => {},
  );

  onServer = 'after';
  await refreshReads(queryClient, ['entries']);

  expect(queryClient.getQueryData(['entries'])).toBe('after');
  stopWatching();
});
