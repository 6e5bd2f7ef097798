import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChatPhoto } from '@/components/chat/ChatPhoto';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { formatTime } from '@/core/wording';

export interface ChatLine {
  id: string;
  isMine: boolean;
  /** Absent until it is sent. */
  at?: string;
  title?: string;
  text: string;
  imageUrl?: string | null;
  /** Follows the time, such as "Read". */
  status?: string;
  /** A control beside the bubble. */
  accessory?: ReactNode;
  /** In place of the time and the status. */
  footer?: ReactNode;
}

/** Its text stays text: nothing in it becomes a link or markup. */
export function Bubble({ line, zone }: { line: ChatLine; zone: string }): ReactNode {
  const styles = useStyles();
  const { isMine, at, title, text, imageUrl, status, accessory, footer } = line;
  return (
    <Column gap="xs" style={[styles.line, isMine ? styles.myLine : styles.theirLine]}>
      {imageUrl ? <ChatPhoto url={imageUrl} /> : null}
      {text !== '' && (
        <Row gap="xxs" style={accessory ? styles.besideAccessory : styles.alone}>
          <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
            {title !== undefined && (
              <Text variant="label" tone="accent">
                {title}
              </Text>
            )}
            <Text selectable style={isMine && styles.myText}>
              {text}
            </Text>
          </View>
          {accessory}
        </Row>
      )}
      {footer ?? (
        <Text variant="small" tone="neutral" style={styles.caption}>
          {[at && formatTime(at, zone), status].filter(Boolean).join(' · ')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  line: { paddingHorizontal: space.md, paddingBottom: space.sm + space.xs },
  myLine: { alignItems: 'flex-end' },
  theirLine: { alignItems: 'flex-start' },
  alone: { maxWidth: '86%' },
  besideAccessory: { maxWidth: '100%', alignItems: 'flex-end' },
  bubble: {
    flexShrink: 1,
    gap: space.xxs,
    paddingHorizontal: space.md - space.xxs,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radii.lg,
  },
  mine: { backgroundColor: tones.accent.strong, borderBottomRightRadius: space.xs },
  theirs: {
    backgroundColor: colors.card,
    borderWidth: sizes.line,
    borderColor: colors.border,
    borderBottomLeftRadius: space.xs,
  },
  myText: { color: colors.onStrong },
  caption: { paddingHorizontal: space.xs },
}));
