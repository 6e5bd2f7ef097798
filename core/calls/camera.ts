import type { CallMedia, Stream, Track, VideoConstraints } from '@/core/calls/media';
import { CallError } from '@/core/calls/state';

/** Modest, since a host's phone encodes and sends it once for each viewer. */
const PICTURE = { width: 640, height: 480, frameRate: 24 };

function trackOf(stream: Stream, kind: 'audio' | 'video'): Track | undefined {
  return stream.getTracks().find((track) => track.kind === kind);
}

export async function openCamera(media: CallMedia): Promise<Stream> {
  const stream = await media
    .openCamera({ audio: true, video: { ...PICTURE, facingMode: 'user' } })
    .catch(() => null);
  // With one of the two permissions refused, react-native-webrtc gives a stream without that track.
  if (stream && trackOf(stream, 'audio') && trackOf(stream, 'video')) return stream;
  if (stream) media.closeCamera(stream);
  throw new CallError(
    'camera',
    'Allow Evenkeel to use the camera and the microphone in Settings, then rejoin.',
  );
}

export function setMuted(stream: Stream, isMuted: boolean): void {
  const microphone = trackOf(stream, 'audio');
  if (microphone) microphone.enabled = !isMuted;
}

export async function turnCamera(
  stream: Stream,
  facingMode: VideoConstraints['facingMode'],
): Promise<void> {
  await trackOf(stream, 'video')?.applyConstraints({ ...PICTURE, facingMode });
}
