import type { Look } from '@/components/entries/looks';
import type { DecisionAction } from '@/core/moderation/decision';

export const ACTION_LOOKS: Record<DecisionAction, Look> = {
  uphold: { icon: 'flag-outline', tone: 'warning' },
  dismiss: { icon: 'checkmark-outline', tone: 'neutral' },
  hide: { icon: 'eye-off-outline', tone: 'danger' },
  remove: { icon: 'eye-off-outline', tone: 'danger' },
  strike: { icon: 'remove-circle-outline', tone: 'danger' },
  'reset-name': { icon: 'text-outline', tone: 'danger' },
  disqualify: { icon: 'ban-outline', tone: 'danger' },
  reverse: { icon: 'arrow-undo-outline', tone: 'success' },
  'deny-appeal': { icon: 'close-outline', tone: 'neutral' },
};
