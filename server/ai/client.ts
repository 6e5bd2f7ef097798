import type { Medication } from '@/core/medicines/medication';
import type { PhraseSetting } from '@/core/phrases/toDraft';

export interface TextToRead extends PhraseSetting {
  text: string;
  medications: Pick<Medication, 'id' | 'name' | 'dose'>[];
}

/** Each answer is unchecked. Call through `askAiFor`, which checks consent, time and shape. */
export interface AiClient {
  /** Should give `{ drafts }`. */
  readText: (request: TextToRead, signal: AbortSignal) => Promise<unknown>;
  /** Should give `{ items }`. */
  estimateMeal: (jpeg: Buffer, signal: AbortSignal) => Promise<unknown>;
  /** Should give the words that were said. */
  transcribe: (wav: Buffer, signal: AbortSignal) => Promise<unknown>;
}
