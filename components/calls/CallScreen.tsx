import type { ReactNode } from 'react';
import { useCall, type OpenCall } from '@/api/calls';
import { CallControls } from '@/components/calls/CallControls';
import { CallOver } from '@/components/calls/CallOver';
import { Stage } from '@/components/calls/Stage';
import { useEndCall } from '@/components/calls/useEndCall';
import { Screen } from '@/components/ui/Screen';
import { isBroadcaster, isViewer, type Room } from '@/core/calls/room';

function subtitleOf(room: Room, { peers }: OpenCall): string {
  if (isViewer(room)) return 'Nobody can see or hear you';
  if (isBroadcaster(room)) {
    return `Live · ${peers.filter((peer) => peer.isConnected).length} watching`;
  }
  return 'Video consult';
}

function InCall({ room, call }: { room: Room; call: OpenCall }): ReactNode {
  const { end, question } = useEndCall();
  return (
    <Screen
      title={room.title}
      subtitle={call.phase === 'joining' ? 'Joining…' : subtitleOf(room, call)}
      leave="none"
      scrolls={false}
      footer={<CallControls room={room} call={call} onEnd={end} />}
    >
      <Stage room={room} call={call} />
      {question}
    </Screen>
  );
}

export function CallScreen({ room }: { room: Room }): ReactNode {
  const call = useCall(room);
  if (call.phase !== 'over') return <InCall room={room} call={call} />;
  return <CallOver title={room.title} error={call.error} onRejoin={call.rejoin} />;
}
