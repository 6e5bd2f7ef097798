import type { ReactNode } from 'react';
import { Button, type Action } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row>
        <Text role="heading" variant="subheading" fills>
          {title}
        </Text>
        {action && <Button {...action} variant="plain" isSmall />}
      </Row>
      {children}
    </Column>
  );
}
