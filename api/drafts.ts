import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useAccount } from '@/api/account';
import { isFinal, messageOf, refusalOf } from '@/api/http';
import { useShelf, useShelfItems } from '@/api/kept';
import { useMe } from '@/api/me';
import { asUpload, useMediaFolder, usePhotoWrites } from '@/api/photos';
import { startRetryLoop } from '@/api/retryLoop';
import { useServices } from '@/context/services';
import {
  draftsReplySchema,
  hasMoreDrafts,
  type Capture,
  type DraftsReply,
} from '@/core/drafts/capture';
import type { Draft } from '@/core/entries/entry';
import type { MediaFolder } from '@/services/mediaFiles';
import { CAPTURES } from '@/storage/drafts';
import { PHOTO_OUTBOX } from '@/storage/photos';

export function useCaptures(): Capture[] {
  return useShelfItems(CAPTURES);
}

function withIds(drafts: Draft[]): Capture['drafts'] {
  return drafts.map((draft) => ({ id: randomUUID(), draft }));
}

export interface NewCapture extends Pick<Capture, 'mode' | 'type' | 'text'> {
  /** The temporary file of a photo or recording. */
  uri?: string;
  /** Those of a phrase that the phone has read by itself. */
  drafts?: Draft[];
}

interface CaptureWrites {
  add: (capture: NewCapture) => Promise<Capture>;
  update: (capture: Capture) => Promise<void>;
  /** After its entry is saved: moves on to its next draft, or ends it. */
  finish: (capture: Capture) => Promise<void>;
  /** The same, for a draft that is not wanted. */
  discard: (capture: Capture) => Promise<void>;
}

export function useCaptureWrites(): CaptureWrites {
  const { now } = useServices();
  const zone = useMe().timezone;
  const captures = useShelf(CAPTURES);
  const folder = useMediaFolder();
  const photos = usePhotoWrites();

  async function add({ uri, drafts = [], ...made }: NewCapture): Promise<Capture> {
    const capture: Capture = {
      ...made,
      id: randomUUID(),
      capturedAt: now().toISOString(),
      zone,
      stage: drafts.length > 0 ? 'drafted' : 'waiting',
      drafts: withIds(drafts),
      settled: 0,
    };
    if (uri) await (made.mode === 'photo' ? photos : folder).keep(capture.id, uri);
    await captures.put(capture);
    return capture;
  }

  async function finish(capture: Capture): Promise<void> {
    if (hasMoreDrafts(capture)) return captures.put({ ...capture, settled: capture.settled + 1 });
    if (capture.mode === 'voice') await folder.remove(capture.id);
    await captures.remove(capture.id);
  }

  async function discard(capture: Capture): Promise<void> {
    if (capture.mode === 'photo') await photos.discard(capture.id);
    await finish(capture);
  }

  return { add, update: captures.put, finish, discard };
}

async function requestDrafts(
  http: AxiosInstance,
  folder: MediaFolder,
  capture: Capture,
): Promise<DraftsReply> {
  const { id, mode, text, capturedAt, zone, type } = capture;
  const params = { capturedAt, zone, type };
  const send = {
    text: () => http.post('/v1/drafts/text', { ...params, text }),
    photo: () => http.post('/v1/drafts/photo', { ...params, photoId: id }),
    voice: async () =>
      http.post('/v1/drafts/voice', await folder.read(id), { ...asUpload('audio/wav'), params }),
  }[mode];
  return draftsReplySchema.parse((await send()).data);
}

/** Throws only when the API was not reached, which is worth another try. */
async function readCapture(
  http: AxiosInstance,
  folder: MediaFolder,
  capture: Capture,
): Promise<Capture> {
  try {
    const { drafts, transcript: text = capture.text } = await requestDrafts(http, folder, capture);
    if (drafts.length > 0) return { ...capture, text, stage: 'drafted', drafts: withIds(drafts) };
    return { ...capture, text, stage: 'manual', problem: 'No entry was found in what you said.' };
  } catch (error) {
    if (!isFinal(error) && refusalOf(error)?.code !== 'ai_unavailable') throw error;
    return { ...capture, stage: 'manual', problem: messageOf(error) };
  }
}

/** Has each waiting capture read, once the member has agreed to the AI and the phone is online. */
export function useCaptureSender(): void {
  const { http } = useAccount();
  const { aiConsent } = useMe();
  const folder = useMediaFolder();
  const captures = useShelf(CAPTURES);
  const unsentPhotos = useShelf(PHOTO_OUTBOX);

  useEffect(() => {
    if (!aiConsent) return;
    const next = (): Capture | undefined =>
      captures.list().findLast(({ id, stage }) => stage === 'waiting' && !unsentPhotos.get(id));
    // Settling a capture wakes the loop for the one after it.
    const loop = startRetryLoop(async () => {
      const capture = next();
      if (capture) await captures.settle(capture, await readCapture(http, folder, capture));
    });
    const stops = [captures.subscribe(loop.wake), unsentPhotos.subscribe(loop.wake), loop.stop];
    return () => stops.forEach((stop) => stop());
  }, [aiConsent, http, folder, captures, unsentPhotos]);
}
