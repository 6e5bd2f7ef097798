import { useState, type ReactNode } from 'react';
import { useBlockAuthor, useDeletePost } from '@/api/circles';
import { ReportRows } from '@/components/moderation/ReportRows';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useShowToast } from '@/context/toasts';
import type { Post } from '@/core/circles/post';

export interface PostMenuProps {
  post: Post;
  /** Called once the post is deleted or its author blocked. */
  onGone?: () => void;
}

interface SheetProps extends PostMenuProps {
  onClose: () => void;
}

function DeleteSheet({ post, onGone, onClose }: SheetProps): ReactNode {
  const deletion = useDeletePost(post);
  return (
    <ConfirmSheet
      title={post.parentId ? 'Delete your comment?' : 'Delete your post?'}
      text={
        post.commentCount > 0
          ? 'Its comments go with it. This cannot be undone.'
          : 'This cannot be undone.'
      }
      confirm={{
        label: 'Delete',
        onPress: () => deletion.mutate(undefined, { onSuccess: onGone }),
      }}
      isBusy={deletion.isPending}
      error={deletion.error}
      onClose={onClose}
    />
  );
}

function OthersSheet({ post, onGone, onClose }: SheetProps): ReactNode {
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
        <ReportRows
          target={{ subject: post.parentId ? 'comment' : 'post', id: post.id }}
          onLeave={onClose}
        />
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

export function PostMenu(props: PostMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { isMine, parentId, authorName } = props.post;
  const subject = parentId ? 'comment' : 'post';
  const Choices = isMine ? DeleteSheet : OthersSheet;
  return (
    <>
      <IconButton
        icon={isMine ? 'trash-outline' : 'ellipsis-horizontal'}
        tone="neutral"
        label={isMine ? `Delete my ${subject}` : `Options for the ${subject} by ${authorName}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Choices {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
