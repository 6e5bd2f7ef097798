import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { IconBadge } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { useServices } from '@/context/services';
import { isBroadcaster, type Room } from '@/core/calls/room';
import type { CallState } from '@/core/calls/state';

interface StageProps {
  room: Room;
  call: CallState;
}

function describeWait({ room, call }: StageProps): string {
  if (call.peers.length > 0) return 'Connecting…';
  if (room.kind === 'session') {
    return call.hadCompany ? 'The host has left' : 'Waiting for the host';
  }
  return call.hadCompany ? `${room.title} has left` : `Waiting for ${room.title}`;
}

function OtherSide({ room, call }: StageProps): ReactNode {
  const { Video } = useServices().calling;
  const styles = useStyles();
  const [peer] = call.peers;
  if (call.phase === 'joining') return <Spinner />;
  if (peer?.isConnected && peer.stream) return <Video stream={peer.stream} />;
  return (
    <Column isCentered style={styles.waiting}>
      {room.kind === 'consult' ? (
        <Avatar name={room.title} size={sizes.emblem} />
      ) : (
        <IconBadge name="radio-outline" size={sizes.emblem} />
      )}
      <Text variant="subheading" isCentered aria-live="polite">
        {describeWait({ room, call })}
      </Text>
    </Column>
  );
}

/** Its corners are square because Android draws video on a surface that cannot be clipped. */
export function Stage({ room, call }: StageProps): ReactNode {
  const { Video } = useServices().calling;
  const styles = useStyles();
  const ownPicture = call.ownStream && (
    <Video stream={call.ownStream} isOwn isMirrored={call.facing === 'user'} />
  );
  if (isBroadcaster(room)) return <View style={styles.stage}>{ownPicture ?? <Spinner />}</View>;
  return (
    <View style={styles.stage}>
      <OtherSide room={room} call={call} />
      {ownPicture && (
        <View accessible role="img" aria-label="Your camera" style={styles.inset}>
          {ownPicture}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    justifyContent: 'center',
    borderTopWidth: sizes.line,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  waiting: { padding: space.lg },
  inset: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: '26%',
    aspectRatio: 3 / 4,
    borderWidth: space.xxs,
    borderColor: colors.thumb,
    boxShadow: colors.shadow,
  },
}));
