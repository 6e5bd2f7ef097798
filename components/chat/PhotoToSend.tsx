import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { radii, sizes } from '@/constants/theme';

interface PhotoToSendProps {
  uri: string;
  onSend: (uri: string) => Promise<void>;
  onClose: () => void;
}

/**
 * Shows the photo first, since a message cannot be taken back. It is not a sheet: iOS hands over
 * the photo while its picker is still closing, and presents no modal until then.
 */
export function PhotoToSend({ uri, onSend, onClose }: PhotoToSendProps): ReactNode {
  const sending = useMutation({ mutationFn: () => onSend(uri), onSuccess: onClose });
  return (
    <Card>
      <Row gap="md">
        <Image source={{ uri }} accessible aria-label="Photo" style={styles.photo} />
        <Column gap="xs" fills>
          <Row gap="xxs">
            <Text variant="strong" fills>
              Send this photo?
            </Text>
            <IconButton icon="close" tone="neutral" label="Remove photo" onPress={onClose} />
          </Row>
          <Button label="Send photo" isSmall isBusy={sending.isPending} onPress={sending.mutate} />
        </Column>
      </Row>
      <ErrorNotice error={sending.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.chart / 2, aspectRatio: 1, borderRadius: radii.md },
});
