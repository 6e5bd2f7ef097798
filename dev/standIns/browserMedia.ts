import type { CallMedia } from '@/core/calls/media';

export const browserMedia: CallMedia = {
  enterCallMode: () => () => {},
  openCamera: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  closeCamera: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),
  createConnection: (settings) => new RTCPeerConnection(settings),
};
