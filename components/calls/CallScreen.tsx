import type { ReactNode } from 'react';
import { useCall, type OpenCall } from '@/api/calls';
import { CallControls } from '@/components/calls/CallControls';
import { CallOver } from '@/components/calls/CallOver';
import { Stage } from '@/components/calls/Stage';
import { Screen } from '@/components/ui/Screen';
import { isBroadcaster, isViewer, type Room } from '@/core/calls/room';

function subtitleOf(room: Room, { peers }: OpenCall): string {
  if (isViewer(room)) return 'Nobody can see or hear you';
  if (isBroadcaster(room)) {
    return `Live · ${peers.filter((peer) => peer.isConnected).length} watching`;
  }
  return 'Video consult';
}

export function CallScreen({ room }: { room: Room }): ReactNode {
  const call = useCall(room);
  if (call.phase === 'over') {
    return <CallOver title={room.title} error={call.error} onRejoin={call.rejoin} />;
  }
  return (
    <Screen
      title={room.title}
      subtitle={call.phase === 'joining' ? 'Joining…' : subtitleOf(room, call)}
      leave="none"
      scrolls={false}
      footer={<CallControls room={room} call={call} />}
    >
      <Stage room={room} call={call} />
    </Screen>
  );
}
