import type { ReactNode } from 'react';
import { TargetLine } from '@/components/trends/TargetLine';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/core/accounts/user';
import { keyFiguresOf } from '@/core/trends/describeFigures';
import type { GlucoseTrend } from '@/core/trends/glucose';

export function KeyFiguresCard({
  trend,
  person,
}: {
  trend: GlucoseTrend;
  person: Person;
}): ReactNode {
  return (
    <Card title="Glucose in figures" gap="md">
      {keyFiguresOf(trend, person).map(({ label, value, sentence, target }) => (
        <Column key={label} accessible gap="xxs">
          <Row>
            <Text variant="strong" fills>
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
          </Row>
          <Text variant="small" tone="neutral">
            {sentence}
          </Text>
          {target && <TargetLine target={target} />}
        </Column>
      ))}
    </Card>
  );
}
