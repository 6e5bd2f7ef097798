import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Advice } from '@/core/glucose/alerts';

export function AdviceSteps({ advice }: { advice: Advice }): ReactNode {
  return (
    <>
      <Card gap="md">
        {advice.steps.map((step, index) => (
          <Row key={step} isTopAligned>
            <Tag label={String(index + 1)} />
            <Text fills>{step}</Text>
          </Row>
        ))}
      </Card>
      {advice.emergency !== undefined && (
        <Notice
          tone="danger"
          icon="call-outline"
          title="When to get help"
          text={advice.emergency}
        />
      )}
    </>
  );
}
