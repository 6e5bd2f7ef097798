import { EventEmitter } from 'node:events';

export function fakeStream(kinds = ['audio', 'video']) {
  const tracks = kinds.map((kind) => ({
    kind,
    enabled: true,
    facingMode: 'user',
    async applyConstraints({ facingMode }: { facingMode: string }) {
      this.facingMode = facingMode;
    },
  }));
  return { getTracks: () => tracks, isClosed: false };
}

/** Carries no media, and is connected as soon as it has the other side's description. */
class FakeConnection extends EventEmitter {
  connectionState = 'new';
  candidates: unknown[] = [];
  addEventListener = this.on;
  addTrack() {}
  addTransceiver() {}
  createOffer = async () => ({ sdp: 'offer' });
  createAnswer = async () => ({ sdp: 'answer' });
  async setLocalDescription() {}
  async setRemoteDescription() {
    this.emit('track', { streams: [fakeStream()] });
    this.become('connected');
  }
  async addIceCandidate(candidate: unknown) {
    if (this.connectionState === 'new') throw new Error('The remote description was null');
    this.candidates.push(candidate);
  }
  close() {
    this.connectionState = 'closed';
  }
  become(state: string) {
    this.connectionState = state;
    this.emit('connectionstatechange');
  }
}

/** `cameras` and `connections` list all that were opened. */
export function createFakeCalling() {
  const cameras: ReturnType<typeof fakeStream>[] = [];
  const connections: FakeConnection[] = [];
  return {
    cameras,
    connections,
    Video: () => null,
    enterCallMode: () => () => {},
    async openCamera() {
      cameras.push(fakeStream());
      return cameras.at(-1);
    },
    closeCamera(stream: { isClosed: boolean }) {
      stream.isClosed = true;
    },
    createConnection() {
      connections.push(new FakeConnection());
      return connections.at(-1);
    },
  };
}
