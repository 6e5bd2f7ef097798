import { File } from 'expo-file-system';
import { AudioManager, AudioRecorder, FileFormat, FilePreset } from 'react-native-audio-api';

export interface Recording {
  /** Gives the address of a temporary WAV file. */
  finish: () => Promise<string>;
  cancel: () => Promise<void>;
}

/** Gives null if the member refuses the microphone. */
export type StartRecording = () => Promise<Recording | null>;

/** What speech models work in, and what every server reads without ffmpeg. */
const SPEECH_WAV = {
  format: FileFormat.Wav,
  channelCount: 1,
  preset: { ...FilePreset.Low, sampleRate: 16_000 },
};

export const startRecording: StartRecording = async () => {
  if ((await AudioManager.requestRecordingPermissions()) !== 'Granted') return null;

  const recorder = new AudioRecorder();
  const output = recorder.enableFileOutput(SPEECH_WAV);
  if (output.status === 'error') throw new Error(output.message);
  AudioManager.setAudioSessionOptions({
    iosCategory: 'record',
    iosMode: 'default',
    iosOptions: [],
  });
  await AudioManager.setAudioSessionActivity(true);
  const started = await recorder.start();
  if (started.status === 'error') {
    await AudioManager.setAudioSessionActivity(false);
    throw new Error(started.message);
  }

  async function finish(): Promise<string> {
    const stopped = await recorder.stop();
    await AudioManager.setAudioSessionActivity(false);
    const uri = stopped.status === 'success' && stopped.paths[0];
    if (!uri) throw new Error('The recorder wrote no file');
    return uri;
  }

  return { finish, cancel: async () => new File(await finish()).delete() };
};
