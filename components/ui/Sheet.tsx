import type { ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type Action } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { radii, space, type ToneName } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  /** A number pad has no key to close it, and a tap meant for that must not lose what is typed. */
  function tapOutside(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          onPress={tapOutside}
          style={[styles.outside, { minHeight: insets.top + space.lg }]}
        />
        <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" fills>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirm: Action;
  cancelLabel?: string;
  tone?: ToneName;
  isBusy?: boolean;
  error?: unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  text,
  confirm,
  cancelLabel = 'Cancel',
  tone = 'danger',
  isBusy,
  error,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="neutral">{text}</Text>
      <ErrorNotice error={error} />
      <Column gap="sm">
        <Button {...confirm} tone={tone} isBusy={isBusy} />
        <Button label={cancelLabel} variant="soft" tone="neutral" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  header: { paddingTop: space.md, paddingLeft: space.md, paddingRight: space.xs },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
}));
