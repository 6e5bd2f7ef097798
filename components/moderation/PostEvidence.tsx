import type { ReactNode } from 'react';
import { Byline } from '@/components/circles/Byline';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { CaseFile } from '@/core/moderation/case';

function StateTag({ post }: Pick<CaseFile, 'post'>): ReactNode {
  if (!post || post.isDeleted) return <Tag label="Deleted" />;
  return post.hidden ? (
    <Tag label="Hidden" tone="danger" icon="eye-off" />
  ) : (
    <Tag label="Visible" tone="success" icon="eye" />
  );
}

export function PostEvidence({
  file: { memberName, evidence, post },
}: {
  file: CaseFile;
}): ReactNode {
  return (
    <Card>
      <Byline name={memberName} detail="The text as reported">
        <StateTag post={post} />
      </Byline>
      {evidence === null ? (
        <Text tone="neutral">
          It was deleted, so the text was erased once its reports were decided.
        </Text>
      ) : (
        <Text selectable>{evidence}</Text>
      )}
    </Card>
  );
}
