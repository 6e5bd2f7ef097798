import { useState, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { fonts, radii, sizes, space, typeScale } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/appearance';
import { freeText } from '@/core/text';

interface ComposerProps {
  maxLength: number;
  /** If it fails, the text goes back in the field. */
  onSend: (text: string) => Promise<unknown>;
  leading?: ReactNode;
  /** Takes the field's place, unless something is typed in it. */
  readOnlyNotice?: ReactNode;
}

export function Composer({ maxLength, onSend, leading, readOnlyNotice }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme, tones } = useTheme();
  const oneLine = { height: sizes.target * useWindowDimensions().fontScale };
  const [text, setText] = useState('');
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const checked = freeText(maxLength).safeParse(text);

  async function send(message: string): Promise<void> {
    setText('');
    setFailure(undefined);
    setIsSending(true);
    try {
      await onSend(message);
    } catch (error) {
      setFailure(error);
      setText((typedSince) => `${message}\n${typedSince}`.trim());
    }
    setIsSending(false);
  }

  if (readOnlyNotice && text === '') return readOnlyNotice;
  return (
    <>
      {readOnlyNotice}
      <ErrorNotice error={failure} />
      {checked.error && (
        <Text variant="small" tone="danger" aria-live="polite">
          {checked.error.issues[0]?.message}
        </Text>
      )}
      <Row style={styles.bar}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={setText}
          keyboardAppearance={scheme}
          placeholderTextColor={tones.neutral.strong}
          cursorColor={tones.accent.strong}
          style={[styles.input, text === '' && oneLine]}
        />
        <Tappable
          aria-label="Send"
          disabled={!checked.data || isSending}
          onPress={() => checked.data && send(checked.data)}
          style={styles.send}
        >
          <Icon name="arrow-up" color={colors.onStrong} />
        </Tappable>
      </Row>
      <DiscardGuard hasChanges={text.trim() !== ''} />
    </>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: { alignItems: 'flex-end' },
  leading: { marginLeft: -space.sm, marginRight: -space.xs },
  input: {
    flex: 1,
    minHeight: sizes.target,
    maxHeight: sizes.target * 3,
    paddingHorizontal: space.md - space.xxs,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radii.lg,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  send: { alignItems: 'center', borderRadius: radii.pill, backgroundColor: tones.accent.strong },
}));
