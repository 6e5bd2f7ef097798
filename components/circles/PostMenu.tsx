import { useState, type ReactNode } from 'react';
import { useBlockAuthor, useDeletePost } from '@/api/circles';
import { ReportRows } from '@/components/moderation/ReportRows';
import { AskFirst } from '@/components/ui/AskFirst';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useShowToast } from '@/context/toasts';
import type { Post } from '@/core/circles/post';

export interface PostMenuProps {
  post: Post;
  /** Called once the post is deleted or its author blocked. */
  onGone?: () => void;
}

function subjectOf({ parentId }: Post): 'post' | 'comment' {
  return parentId ? 'comment' : 'post';
}

function DeleteButton({ post, onGone }: PostMenuProps): ReactNode {
  const subject = subjectOf(post);
  return (
    <AskFirst
      title={`Delete your ${subject}?`}
      text={
        post.commentCount > 0
          ? 'Its comments go with it. This cannot be undone.'
          : 'This cannot be undone.'
      }
      confirmLabel="Delete"
      write={useDeletePost(post)}
      onDone={onGone}
    >
      {(ask) => (
        <IconButton
          icon="trash-outline"
          tone="neutral"
          label={`Delete my ${subject}`}
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}

function OthersSheet({
  post,
  onGone,
  onClose,
}: PostMenuProps & { onClose: () => void }): ReactNode {
  const block = useBlockAuthor(post);
  const showToast = useShowToast();
  const showError = useErrorToast();

  function finish(): void {
    onGone?.();
    showToast({ text: `${post.authorName} is blocked` });
  }

  return (
    <Sheet title={post.authorName} onClose={onClose}>
      <Card isList>
        <ReportRows target={{ subject: subjectOf(post), id: post.id }} onLeave={onClose} />
        <ListRow
          icon="ban-outline"
          tone="danger"
          title="Block this member"
          detail="Neither of you will see the other’s posts. You can undo it in Community settings."
          onPress={() => {
            onClose();
            void block.mutateAsync().then(finish, showError);
          }}
        />
      </Card>
    </Sheet>
  );
}

export function PostMenu({ post, onGone }: PostMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (post.isMine) return <DeleteButton post={post} onGone={onGone} />;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="neutral"
        label={`Options for the ${subjectOf(post)} by ${post.authorName}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OthersSheet post={post} onGone={onGone} onClose={() => setIsOpen(false)} />}
    </>
  );
}
