import { isMedicationQuestion } from '@/core/aiCoach/medicines';
import { urgentAdviceOn } from '@/core/aiCoach/urgent';
import type { PhraseSetting } from '@/core/phrases/toDraft';

export const CARE_TEAM_REPLY =
  'I can’t advise on medicines or doses, so please talk to your care team. If it can’t wait, call a pharmacist or urgent care, and if you may have taken too much, call emergency services.';

export interface SafetySetting extends PhraseSetting {
  medicineNames: string[];
  /** The reply before this message, which says what "it" may be. */
  lastReply?: string;
}

export function fixedReply(urgentAdvice: string | null, isAboutMedicines: boolean): string | null {
  if (!isAboutMedicines) return urgentAdvice;
  return urgentAdvice ? `${urgentAdvice}\n\n${CARE_TEAM_REPLY}` : CARE_TEAM_REPLY;
}

/** Our own answer to a message that must not depend on the AI. Null for any other. */
export function fixedReplyTo(text: string, setting: SafetySetting): string | null {
  const followsOne = setting.lastReply?.includes(CARE_TEAM_REPLY);
  return fixedReply(
    urgentAdviceOn(text, setting),
    isMedicationQuestion(text, setting.medicineNames, followsOne),
  );
}
