import { LOOKS, type Look } from '@/components/entries/looks';
import type { Award } from '@/core/challenges/badges';
import type { ChallengeKind } from '@/core/challenges/challenge';

export const KIND_LOOKS: Record<ChallengeKind, Look> = {
  steps: { icon: 'footsteps', tone: LOOKS.activity.tone },
  habit: { icon: 'leaf', tone: 'purple' },
};

export const AWARD_LOOKS: Record<Award, Look & { label: string }> = {
  gold: { icon: 'trophy', tone: 'warning', label: '1st place' },
  silver: { icon: 'medal', tone: 'neutral', label: '2nd place' },
  bronze: { icon: 'medal', tone: 'orange', label: '3rd place' },
  finisher: { icon: 'ribbon', tone: 'success', label: 'Finisher' },
};
