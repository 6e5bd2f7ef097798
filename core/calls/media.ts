import type { Candidate, Description, IceSettings } from '@/core/calls/signals';

// The part of WebRTC that calls use, which browsers and react-native-webrtc both have.

export interface VideoConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export interface Track {
  kind: string;
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
}

export interface Stream {
  getTracks(): Track[];
}

export interface Connection {
  connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(type: 'track', listener: (event: { streams: readonly Stream[] }) => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: Candidate | null }) => void,
  ): void;
  addTrack(track: Track, stream: Stream): unknown;
  addTransceiver(track: Track | string, init?: { direction?: string; streams?: Stream[] }): unknown;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  close(): void;
}

export interface CallMedia {
  /** Readies the device for a call, and returns how to undo that. */
  enterCallMode(): () => void;
  openCamera(constraints: { audio: true; video: VideoConstraints }): Promise<Stream>;
  closeCamera(stream: Stream): void;
  createConnection(settings: IceSettings): Connection;
}
