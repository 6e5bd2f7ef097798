import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import type { CallMedia, Stream } from '@/core/calls/media';

export interface VideoProps {
  stream: Stream;
  /** The person's own picture, which lies over the other's. */
  isOwn?: boolean;
  isMirrored?: boolean;
}

export interface Calling extends CallMedia {
  /** Fills its parent. */
  Video: ComponentType<VideoProps>;
}

function Video({ stream, isOwn, isMirrored }: VideoProps): ReactNode {
  return (
    <RTCView
      streamURL={(stream as MediaStream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOwn ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneCalling: Calling = {
  // Sends the sound to the speaker or a headset, and keeps the screen on.
  enterCallMode() {
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },
  openCamera: (constraints) => mediaDevices.getUserMedia(constraints),
  // Stopping the tracks would only pause them.
  closeCamera: (stream: MediaStream) => stream.release(),
  createConnection: (settings) => new RTCPeerConnection(settings),
  Video,
};
