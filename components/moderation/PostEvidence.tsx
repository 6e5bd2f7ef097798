import type { ReactNode } from 'react';
import { Byline } from '@/components/circles/Byline';
import { Quote } from '@/components/community/Quote';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import type { CaseFile } from '@/core/moderation/case';
import { describeAge } from '@/core/wording';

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

export function CaseThread({ file: { post } }: { file: CaseFile }): ReactNode {
  const now = useNow();
  if (!post || post.thread.length < 2) return null;
  return (
    <Section title="The thread around it">
      <Card gap="md">
        {post.thread.map(({ id, authorName, text, createdAt, isSubject }) => (
          <Quote
            key={id}
            source={`${authorName ?? 'A former member'} · ${isSubject ? 'under review' : describeAge(createdAt, now)}`}
            text={text || '(deleted)'}
            tone={isSubject ? 'danger' : undefined}
            lines={isSubject ? 2 : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}
