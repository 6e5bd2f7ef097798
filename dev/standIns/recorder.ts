import type { StartRecording } from '@/services/recorder';

/** A WAV header with no samples. */
export const SILENT_WAV_BASE64 = 'UklGRiQAAABXQVZFZm10IBAAAAABAAEAgD4AAAB9AAACABAAZGF0YQAAAAA=';

export const startSilentRecording: StartRecording = async () => ({
  finish: async () => `data:audio/wav;base64,${SILENT_WAV_BASE64}`,
  cancel: async () => {},
});
