import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/components/navigation/goBack';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

/** For the rest of the field, and its error. */
const ROOM_UNDER_CARET = sizes.button;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A task closes with a cross, and a page goes back with a chevron. */
  leave?: 'back' | 'close' | 'none';
  onLeave?: () => void;
  /** Sits at the end of the header. */
  accessory?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list, which scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

type BodyProps = Pick<ScreenProps, 'footer' | 'children'>;

/** The footer rides on the keyboard, and the focused field is scrolled clear of both. */
function ScrollingBody({ footer, children }: BodyProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardStickyView>
    </>
  );
}

/** The list shrinks to make room for the keyboard. */
function ListBody({ footer, children }: BodyProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fills}>
      <View style={styles.fills}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

/** The frame of every screen that is not a tab. */
export function Screen({
  title,
  subtitle,
  leave = 'back',
  onLeave = goBack,
  accessory,
  footer,
  scrolls = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Body = scrolls ? ScrollingBody : ListBody;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap="xs" style={[styles.header, leave === 'none' && styles.bareHeader]}>
        {leave === 'back' && <IconButton icon="chevron-back" label="Back" onPress={onLeave} />}
        {leave === 'close' && <IconButton icon="close" label="Close" onPress={onLeave} />}
        <View style={styles.fills}>
          <Text
            role="heading"
            variant={subtitle ? 'subheading' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="small"
              tone="neutral"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {accessory}
      </Row>
      <Body footer={footer}>{children}</Body>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fills: { flex: 1 },
  header: { minHeight: sizes.header + space.xs, paddingHorizontal: space.xs },
  bareHeader: { paddingHorizontal: space.md },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    backgroundColor: colors.page,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderTopWidth: sizes.line,
    borderTopColor: colors.border,
  },
}));
