import type { Connection, Stream } from '@/core/calls/media';
import type { Candidate, Description, Signal } from '@/core/calls/signals';
import type { Peer } from '@/core/calls/state';

/** With its relay out of reach, a connection has nothing to try, and so never fails by itself. */
export const CONNECT_WITHIN_MS = 30_000;

interface LinkOptions {
  connection: Connection;
  ownStream: Stream | null;
  isSendOnly: boolean;
  send: (content: Signal['content']) => void;
  onChange: (change: Partial<Peer>) => void;
  onFailure: () => void;
}

/** The connection to one other seat. */
export interface Link {
  offer: () => Promise<void>;
  receive: (content: Signal['content']) => Promise<void>;
  close: () => void;
}

export function createLink(options: LinkOptions): Link {
  const { connection, ownStream, isSendOnly, send, onChange, onFailure } = options;
  const deadline = setTimeout(onFailure, CONNECT_WITHIN_MS);
  // Between two servers, a short candidate can overtake the long description that it belongs to.
  const waitingCandidates: Candidate[] = [];
  let hasDescription = false;

  connection.addEventListener('icecandidate', (event) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    send({ candidate, sdpMid, sdpMLineIndex });
  });
  connection.addEventListener('track', ({ streams }) => onChange({ stream: streams[0] ?? null }));
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'failed') return onFailure();
    const isConnected = connection.connectionState === 'connected';
    if (isConnected) clearTimeout(deadline);
    onChange({ isConnected });
  });

  ownStream?.getTracks().forEach((track) => {
    if (isSendOnly) {
      connection.addTransceiver(track, { direction: 'sendonly', streams: [ownStream] });
    } else connection.addTrack(track, ownStream);
  });

  async function describe(type: Description['type']): Promise<void> {
    const { sdp = '' } = await (type === 'offer'
      ? connection.createOffer()
      : connection.createAnswer());
    await connection.setLocalDescription({ type, sdp });
    send({ type, sdp });
  }

  async function receive(content: Signal['content']): Promise<void> {
    if ('candidate' in content) {
      waitingCandidates.push(content);
    } else {
      await connection.setRemoteDescription(content);
      hasDescription = true;
      if (content.type === 'offer') await describe('answer');
    }
    if (!hasDescription) return;
    for (const candidate of waitingCandidates.splice(0)) {
      await connection.addIceCandidate(candidate);
    }
  }

  return {
    offer: () => describe('offer').catch(onFailure),
    receive: (content) => receive(content).catch(onFailure),
    close() {
      clearTimeout(deadline);
      connection.close();
    },
  };
}
