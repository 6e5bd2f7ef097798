import { openCamera, setMuted, turnCamera } from '@/core/calls/camera';
import { createLink, type Link } from '@/core/calls/link';
import type { CallMedia } from '@/core/calls/media';
import { isBroadcaster, isViewer, type Room } from '@/core/calls/room';
import { RENEW_SEAT_MS, type Admission, type CallEvents } from '@/core/calls/signals';
import { CallError, dropped, JOINING, type CallState } from '@/core/calls/state';

export interface Signalling {
  /** Gives a socket that is still connecting, as after a drop, the time to finish. */
  ready(): Promise<void>;
  ask<Reply>(event: string, payload: object): Promise<Reply>;
  /** Returns how to stop. */
  listen<Payload>(event: string, listener: (payload: Payload) => void): () => void;
}

interface CallOptions {
  room: Room;
  media: CallMedia;
  signalling: Signalling;
  startsMuted: boolean;
  onChange: (state: CallState) => void;
}

export interface Call {
  toggleMute: () => void;
  flipCamera: () => Promise<void>;
  leave: () => void;
}

/** One stay in a room. Only the host makes offers, so two never cross. */
export function joinCall({ room, media, signalling, startsMuted, onChange }: CallOptions): Call {
  const links = new Map<string, Link>();
  const cleanUps: (() => void)[] = [];
  let state: CallState = { ...JOINING, isMuted: startsMuted };
  let admission: Admission | undefined;
  let lastStep: Promise<unknown> = Promise.resolve();

  const isOver = (): boolean => state.phase === 'over';

  function update(change: Partial<CallState>): void {
    if (isOver()) return;
    state = { ...state, ...change };
    onChange(state);
  }

  /** The camera or a seat can be granted after the person has left. */
  function whenOver(cleanUp: () => void): void {
    if (isOver()) cleanUp();
    else cleanUps.push(cleanUp);
  }

  function finish(error?: unknown): void {
    update({ phase: 'over', error, ownStream: null, peers: [] });
    for (const seatId of links.keys()) disconnect(seatId);
    for (const cleanUp of cleanUps.splice(0).reverse()) cleanUp();
  }

  /** Events wait for the join's reply and for each other. */
  function inTurn(step: () => unknown): void {
    lastStep = lastStep.then(() => isOver() || step()).catch(finish);
  }

  /** If one is lost, the socket's disconnect or the link's deadline says so. */
  function tell(event: string, payload: object): void {
    signalling.ask(event, payload).catch(() => {});
  }

  function disconnect(seatId: string): void {
    links.get(seatId)?.close();
    links.delete(seatId);
    update({ peers: state.peers.filter((peer) => peer.seatId !== seatId) });
  }

  async function connect(seatId: string, { seatId: from, ice }: Admission): Promise<void> {
    const link = createLink({
      connection: media.createConnection(ice),
      ownStream: state.ownStream,
      isSendOnly: isBroadcaster(room),
      send: (content) => tell('call:signal', { from, to: seatId, content }),
      onChange: (change) =>
        update({
          peers: state.peers.map((peer) =>
            peer.seatId === seatId ? { ...peer, ...change } : peer,
          ),
        }),
      onFailure() {
        if (isBroadcaster(room)) disconnect(seatId);
        else if (links.has(seatId)) finish(dropped());
      },
    });
    links.set(seatId, link);
    update({
      hadCompany: true,
      peers: [...state.peers, { seatId, isConnected: false, stream: null }],
    });
    if (room.isHost) await link.offer();
  }

  function on<Name extends keyof CallEvents>(
    name: Name,
    handle: (event: CallEvents[Name], admission: Admission) => unknown,
  ): void {
    const listener = (event: CallEvents[Name]): void =>
      inTurn(() => admission?.seatId === event.to && handle(event, admission));
    whenOver(signalling.listen(name, listener));
  }

  async function startCamera(): Promise<void> {
    const ownStream = await openCamera(media);
    setMuted(ownStream, state.isMuted);
    whenOver(() => media.closeCamera(ownStream));
    update({ ownStream });
  }

  async function takeSeat(): Promise<void> {
    const granted = await signalling.ask<Admission>('call:join', { roomId: room.id });
    const { seatId, peers } = granted;
    admission = granted;
    const renewal = setInterval(
      () => signalling.ask('call:stay', { seatId }).catch(finish),
      RENEW_SEAT_MS,
    );
    whenOver(() => {
      clearInterval(renewal);
      tell('call:leave', { seatId });
    });
    whenOver(signalling.listen('disconnect', () => finish(dropped())));
    update({ phase: 'joined' });
    for (const peer of peers) if (!isOver()) await connect(peer, granted);
  }

  on('call:joined', ({ from }, granted) => connect(from, granted));
  on('call:signal', ({ from, content }) => links.get(from)?.receive(content));
  on('call:left', ({ from }) => disconnect(from));
  on('call:ended', ({ message }) => finish(new CallError('ended', message)));
  inTurn(() => whenOver(media.enterCallMode()));
  if (!isViewer(room)) inTurn(startCamera);
  inTurn(signalling.ready);
  inTurn(takeSeat);
  onChange(state);

  return {
    toggleMute() {
      update({ isMuted: !state.isMuted });
      if (state.ownStream) setMuted(state.ownStream, state.isMuted);
    },
    async flipCamera() {
      if (!state.ownStream) return;
      const facing = state.facing === 'user' ? 'environment' : 'user';
      await turnCamera(state.ownStream, facing);
      update({ facing });
    },
    leave: () => finish(),
  };
}
