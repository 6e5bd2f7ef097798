import type { ReactNode } from 'react';
import { Quote } from '@/components/community/Quote';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/context/clock';
import type { CaseFile } from '@/core/moderation/case';
import { describeAge } from '@/core/wording';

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
