import { useEffect, useRef, type ReactNode } from 'react';
import { CallError } from '@/core/calls/state';
import { browserMedia } from '@/dev/standIns/browserMedia';
import type { Calling, VideoProps } from '@/services/calling';

function BrowserVideo({ stream, isOwn, isMirrored }: VideoProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream as MediaStream;
  }, [stream]);
  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted={isOwn}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export const browserCalling: Calling = { ...browserMedia, Video: BrowserVideo };

function refuse(): never {
  throw new CallError('unsupported', 'Video needs a development build. Expo Go has no WebRTC.');
}

export const expoGoCalling: Calling = {
  enterCallMode: refuse,
  openCamera: refuse,
  closeCamera: refuse,
  createConnection: refuse,
  Video: () => null,
};
