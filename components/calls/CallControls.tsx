import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OpenCall } from '@/api/calls';
import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, sizes, space, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import { useShowToast } from '@/context/toasts';
import { isViewer, type Room } from '@/core/calls/room';

function Control({
  label,
  icon,
  fill,
  onPress,
}: Action & { icon: IconName; fill?: ToneName }): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.control}>
      <View
        style={[styles.disc, { backgroundColor: fill ? tones[fill].strong : tones.neutral.soft }]}
      >
        <Icon name={icon} color={fill ? colors.onStrong : colors.text} />
      </View>
      <Text variant="label" tone="neutral" isCentered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

export function CallControls({
  room,
  call,
  onEnd,
}: {
  room: Room;
  call: OpenCall;
  onEnd: () => void;
}): ReactNode {
  const showToast = useShowToast();
  if (isViewer(room)) return <Button label="Leave" variant="soft" tone="danger" onPress={onEnd} />;

  function flip(): void {
    call
      .flipCamera()
      .catch(() => showToast({ text: 'The other camera could not be opened.', isError: true }));
  }

  return (
    <Row isTopAligned>
      {call.isMuted ? (
        <Control label="Unmute" icon="mic-off" fill="neutral" onPress={call.toggleMute} />
      ) : (
        <Control label="Mute" icon="mic" onPress={call.toggleMute} />
      )}
      <Control label="Flip camera" icon="camera-reverse" onPress={flip} />
      <Control label="End" icon="close" fill="danger" onPress={onEnd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: space.xs },
  disc: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
