import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  fills?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  fills,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" fills={fills}>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="assertive" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" tone="neutral">
          {hint}
        </Text>
      )}
    </Column>
  );
}
