import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { describeTarget, type Target } from '@/core/trends/describeRanges';

export function TargetLine({ target }: { target: Target }): ReactNode {
  return (
    <Row gap="xs">
      <Text variant="small" tone={target.isMet ? 'neutral' : 'warning'} fills>
        {describeTarget(target)}
      </Text>
      {target.isMet ? (
        <Icon name="checkmark-circle" tone="success" size={sizes.smallIcon} />
      ) : (
        <Icon name="alert-circle" tone="warning" size={sizes.smallIcon} />
      )}
    </Row>
  );
}
