import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { AdviceSteps } from '@/components/alerts/AdviceSteps';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import { describeReading } from '@/core/entries/describe';
import type { DraftOf } from '@/core/entries/entry';
import { adviceFor, alertFor } from '@/core/glucose/alerts';

/** The advice for a reading that is not saved yet. */
export function EarlyAdvice({
  reading: { value, takenAt },
}: {
  reading: DraftOf<'glucose'>;
}): ReactNode {
  const { glucoseUnit } = useMe();
  const advice = adviceFor(value.mgdl, takenAt, useNow());
  if (!advice) return null;
  const tone = alertFor(value.mgdl) === 'low' ? 'danger' : 'orange';
  return (
    <>
      <Row wraps spreads accessible role="alert" aria-live="assertive">
        <Text variant="heading" tone={tone}>
          {advice.title}
        </Text>
        <Tag label={describeReading(value, glucoseUnit)} tone={tone} icon="warning" />
      </Row>
      <AdviceSteps advice={advice} />
    </>
  );
}
