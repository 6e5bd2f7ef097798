import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { messageOf } from '@/api/http';
import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { radii, space, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import { useIsOnline } from '@/context/connection';

interface NoticeProps {
  title?: string;
  text: string;
  tone?: ToneName;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  title,
  text,
  tone = 'info',
  icon = 'information-circle-outline',
  action,
}: NoticeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row
      isTopAligned
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].soft }]}
    >
      <Icon name={icon} tone={tone} />
      <Column gap="xs" fills>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Row style={styles.action}>
            <Button {...action} tone={tone} isSmall />
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? (
    <Notice tone="danger" icon="alert-circle-outline" text={messageOf(error)} />
  ) : null;
}

/** Shows only while offline. `text` says what still works. */
export function OfflineNotice({ text }: { text: string }): ReactNode {
  return useIsOnline() ? null : (
    <Notice tone="neutral" icon="cloud-offline-outline" title="You're offline" text={text} />
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.sm + space.xs, borderRadius: radii.md },
  text: { paddingTop: space.xxs },
  action: { paddingTop: space.xs },
});
