import type { Condition, Goal } from '@/core/accounts/user';
import type { Nudge } from '@/core/aiCoach/nudge';
import type { Medication } from '@/core/medicines/medication';
import type { PhraseSetting } from '@/core/phrases/toDraft';
import type { DayFigure } from '@/core/trends/indicators';

export interface TextToRead extends PhraseSetting {
  text: string;
  medications: Pick<Medication, 'id' | 'name' | 'dose'>[];
}

export interface MemberWeek {
  conditions: Condition[];
  goals: Goal[];
  lastDay: string;
  glucose: { readings: number; mean: string | null; inRangePercent: number | null };
  steps: DayFigure[];
  sleepMinutes: DayFigure[];
  weightsKg: number[];
  foods: { name: string; carbsG: number }[];
}

export interface NudgeRequest {
  week: MemberWeek;
  kind: Nudge['kind'];
}

interface ReplyRequest {
  week: MemberWeek;
  /** Oldest first. */
  history: { text: string; reply: string }[];
  text: string;
}

/** Each answer is unchecked. Call through `askAiFor`, which checks consent, time and shape. */
export interface AiClient {
  /** Should give `{ drafts }`. */
  readText: (request: TextToRead, signal: AbortSignal) => Promise<unknown>;
  /** Should give `{ items }`. */
  estimateMeal: (jpeg: Buffer, signal: AbortSignal) => Promise<unknown>;
  /** Should give the words that were said. */
  transcribe: (wav: Buffer, signal: AbortSignal) => Promise<unknown>;
  /** Should give `{ text }`. */
  writeNudge: (request: NudgeRequest, signal: AbortSignal) => Promise<unknown>;
  /** Should give `{ text, isAboutMedicines, mayBeLow }`. */
  reply: (request: ReplyRequest, signal: AbortSignal) => Promise<unknown>;
}
