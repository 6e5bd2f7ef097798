import type { ReactNode } from 'react';
import { Quote } from '@/components/community/Quote';
import { startReconsidering } from '@/components/moderation/ReconsiderTask';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import type { LogEntry } from '@/core/moderation/decision';
import { describeLogEntry } from '@/core/moderation/describe';

const APPEAL_STATES = { open: 'Waiting', granted: 'Granted', denied: 'Denied' };

export function AppealCard({ decision }: { decision: LogEntry }): ReactNode {
  const { id, appeal } = decision;
  if (!appeal) return null;
  const isOpen = appeal.state === 'open';
  return (
    <Card
      title="Appeal"
      accessory={<Tag label={APPEAL_STATES[appeal.state]} tone={isOpen ? 'info' : 'neutral'} />}
    >
      <Quote source={`Against: ${describeLogEntry(decision)}`} text={appeal.text} tone="info" />
      {isOpen && (
        <Row>
          <Button
            label="Deny"
            variant="soft"
            tone="neutral"
            isSmall
            fills
            onPress={() => startReconsidering({ id, outcome: 'deny-appeal' })}
          />
          <Button
            label="Grant"
            variant="soft"
            isSmall
            fills
            onPress={() => startReconsidering({ id, outcome: 'reverse' })}
          />
        </Row>
      )}
    </Card>
  );
}
