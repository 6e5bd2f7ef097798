import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { disableMaintenanceNotice, GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { useMe } from '@/api/me';
import type { Pages } from '@/api/requests';
import { Bubble, type ChatLine } from '@/components/chat/Bubble';
import { UnlessTyping } from '@/components/chat/UnlessTyping';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, sizes, space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/appearance';
import { useLocalDay } from '@/context/clock';
import { localDay } from '@/core/time';
import { describeDay } from '@/core/wording';

disableMaintenanceNotice();

interface Item extends IMessage {
  line: ChatLine;
  day: string;
}

type ListRef = NonNullable<ComponentProps<typeof GiftedChat<Item>>['messagesContainerRef']>;

interface ChatViewProps {
  /** Newest first. */
  lines: ChatLine[];
  history: Pages<unknown>;
  /** What this chat is not for. It does not scroll away. */
  caution: string;
  empty: ReactNode;
  isTyping?: boolean;
}

/** The messages of either chat. Its Screen holds the composer, and keeps both above the keyboard. */
export function ChatView({ lines, history, caution, empty, isTyping }: ChatViewProps): ReactNode {
  const styles = useStyles();
  const { timezone } = useMe();
  const { scheme, tones } = useTheme();
  const today = useLocalDay(timezone);
  // The library's type forgets that a ref starts as null.
  const list = useRef(null) as unknown as ListRef;

  const justWritten = lines[0]?.isMine ? lines[0].id : undefined;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [list, justWritten]);

  function loadEarlier(): void {
    if (!history.isFetching) void history.fetchNextPage();
  }

  const items = lines.map((line): Item => {
    const day = line.at ? localDay(line.at, timezone) : today;
    const user = { _id: line.isMine ? 'me' : 'other' };
    return { _id: line.id, text: line.text, createdAt: Date.parse(day), user, line, day };
  });

  return (
    <>
      <UnlessTyping>
        <Text
          variant="small"
          tone="neutral"
          isCentered
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.caution}
        >
          {caution}
        </Text>
      </UnlessTyping>
      {lines.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <Loaded query={history}>{() => empty}</Loaded>
        </ScrollView>
      ) : (
        <GiftedChat<Item>
          messages={items}
          user={{ _id: 'me' }}
          messagesContainerRef={list}
          colorScheme={scheme}
          isTyping={isTyping}
          typingIndicatorStyle={[styles.typing, { backgroundColor: tones.neutral.soft }]}
          disableKeyboardProvider
          keyboardAvoidingViewProps={{ enabled: false }}
          renderInputToolbar={() => null}
          // The library's own days are the phone's, and ours are the account's.
          isDayAnimationEnabled={false}
          renderDay={() => null}
          renderMessage={({ currentMessage: { line, day }, previousMessage }) => (
            <>
              {day !== previousMessage?.day && (
                <Text variant="label" tone="neutral" isCentered style={styles.day}>
                  {describeDay(day, today)}
                </Text>
              )}
              <Bubble line={line} zone={timezone} />
            </>
          )}
          loadEarlierMessagesProps={{
            isAvailable: history.hasNextPage,
            isLoading: history.isFetchingNextPage,
            isInfiniteScrollEnabled: !history.isError,
            onPress: loadEarlier,
          }}
          renderLoadEarlier={({ isLoading }) => (
            <Button label="Show earlier" variant="plain" isBusy={isLoading} onPress={loadEarlier} />
          )}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  caution: {
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.border,
  },
  empty: { flexGrow: 1, justifyContent: 'center', padding: space.md },
  day: { paddingTop: space.sm, paddingBottom: space.md },
  typing: { marginLeft: space.md },
}));
