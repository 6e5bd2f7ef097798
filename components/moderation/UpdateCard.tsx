import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '@/api/me';
import { CrisisSupport } from '@/components/community/CrisisSupport';
import { Quote } from '@/components/community/Quote';
import type { Look } from '@/components/entries/looks';
import { ACTION_LOOKS } from '@/components/moderation/looks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useNow } from '@/context/clock';
import { formatDeadline } from '@/core/community/deadline';
import type { Decision } from '@/core/moderation/decision';
import { describeOutcome, describeSanction } from '@/core/moderation/describe';
import type { ModerationNotice } from '@/core/moderation/notice';
import { describeAge } from '@/core/wording';

const QUOTED_LINES = 6;

function Recourse({ id, isReversed, appeal }: Decision): ReactNode {
  if (isReversed) {
    return (
      <Notice
        tone="success"
        icon="arrow-undo-outline"
        title="This decision was reversed"
        text={appeal?.answer || 'We are sorry for the trouble.'}
      />
    );
  }
  if (appeal?.state === 'denied') {
    return <Notice tone="neutral" title="Your appeal was denied" text={appeal.answer} />;
  }
  if (appeal) return <Notice icon="time-outline" text="Your appeal is waiting for a moderator." />;
  return (
    <Button
      label="Appeal"
      variant="soft"
      onPress={() => router.push(`/appeals/new?decisionId=${id}`)}
    />
  );
}

function Grounds({ action, reason, mutedUntil, isReversed }: Decision): ReactNode {
  const { timezone } = useMe();
  const now = useNow().toISOString();
  return (
    <>
      <Text>
        {action === 'hide'
          ? `Why: three reports were upheld (${reason.toLowerCase()}).`
          : `Why: ${reason}`}
      </Text>
      {mutedUntil !== null && mutedUntil > now && !isReversed && (
        <Text variant="strong">{`You can post and comment again on ${formatDeadline(mutedUntil, timezone)}.`}</Text>
      )}
    </>
  );
}

interface FrameProps extends Look {
  notice: ModerationNotice;
  title: string;
  children: ReactNode;
}

function Frame({ notice, children, ...heading }: FrameProps): ReactNode {
  const age = describeAge(notice.sentAt, useNow());
  return (
    <Card isList>
      <ListRow
        {...heading}
        detail={`${notice.place} · ${age}`}
        trailing={!notice.isRead && <Tag label="New" tone="info" />}
      />
      <Column gap="sm" style={styles.body}>
        {children}
      </Column>
    </Card>
  );
}

export function UpdateCard({ notice }: { notice: ModerationNotice }): ReactNode {
  const { decision, report, subject, postId } = notice;
  if (decision) {
    const quoted = notice.text ?? decision.formerName;
    return (
      <Frame notice={notice} title={describeSanction(notice)} {...ACTION_LOOKS[decision.action]}>
        {quoted !== null && <Quote text={quoted} lines={QUOTED_LINES} />}
        <Grounds {...decision} />
        <Recourse {...decision} />
        {postId !== null && (
          <Button
            label={`Open the ${subject}`}
            variant="plain"
            isSmall
            onPress={() => router.push(`/posts/${postId}`)}
          />
        )}
      </Frame>
    );
  }
  if (report) {
    const { title, text } = describeOutcome(report, subject);
    return (
      <Frame
        notice={notice}
        title={title}
        icon="flag-outline"
        tone={report.state === 'upheld' ? 'success' : 'neutral'}
      >
        <Text>{text}</Text>
      </Frame>
    );
  }
  return (
    <Frame notice={notice} title="Someone is thinking of you" icon="heart-outline" tone="info">
      <Text>{`A member read your ${subject} and was worried for you. If things are hard, you can talk to someone now, free and in confidence.`}</Text>
      <CrisisSupport />
    </Frame>
  );
}

const styles = StyleSheet.create({ body: { paddingBottom: space.sm + space.xs } });
