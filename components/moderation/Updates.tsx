import { useEffect, type ReactNode } from 'react';
import { useMarkNoticesRead, useNotices } from '@/api/moderation';
import { UpdateCard } from '@/components/moderation/UpdateCard';
import { PagedList } from '@/components/ui/PagedList';

export function Updates(): ReactNode {
  const notices = useNotices();
  const { mutate: markRead } = useMarkNoticesRead();
  const newestUnread = notices.data?.find(({ isRead }) => !isRead)?.sentAt;

  useEffect(() => {
    if (newestUnread) markRead(newestUnread);
  }, [newestUnread, markRead]);

  return (
    <PagedList
      pages={notices}
      items={notices.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(notice) => <UpdateCard notice={notice} />}
      empty={{
        icon: 'mail-outline',
        title: 'No updates',
        text: 'The outcome of anything you report appears here, and so does any decision about you.',
      }}
    />
  );
}
