import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from '@/components/ui/Button';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { sizes, space, type ToneName } from '@/constants/theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  tone?: ToneName;
  action?: Action;
}

export function EmptyState({ icon, title, text, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Column isCentered style={styles.frame}>
      <IconBadge name={icon} tone={tone} size={sizes.emblem} />
      <Column gap="xs">
        <Text variant="subheading" isCentered>
          {title}
        </Text>
        <Text tone="neutral" isCentered>
          {text}
        </Text>
      </Column>
      {action && <Button {...action} variant="soft" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: space.xl, paddingHorizontal: space.md },
});
