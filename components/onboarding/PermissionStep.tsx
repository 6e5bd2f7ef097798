import type { ReactNode } from 'react';
import { StepScreen } from '@/components/onboarding/StepScreen';
import { Button, type Action } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';

interface PermissionStepProps {
  title: string;
  text: string;
  /** What saying yes means. */
  points: { icon: IconName; title: string; detail: string }[];
  allow: Action;
  onSkip: () => void;
  onBack?: () => void;
  isBusy?: boolean;
  error?: unknown;
  children?: ReactNode;
}

/** A step that asks for a yes, and takes a no just as easily. */
export function PermissionStep({
  points,
  allow,
  onSkip,
  isBusy,
  error,
  children,
  ...step
}: PermissionStepProps): ReactNode {
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button {...allow} isBusy={isBusy} />
      <Button label="Not now" variant="plain" isDisabled={isBusy} onPress={onSkip} />
    </>
  );
  return (
    <StepScreen {...step} footer={footer}>
      <Card isList>
        {points.map((point) => (
          <ListRow key={point.title} {...point} />
        ))}
      </Card>
      {children}
    </StepScreen>
  );
}
