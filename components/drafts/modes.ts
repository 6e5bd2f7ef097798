import type { NewCapture } from '@/api/drafts';
import type { IconName } from '@/components/ui/Icon';
import type { Capture } from '@/core/drafts/capture';

export const MODE_LOOKS: Record<Capture['mode'], { noun: string; icon: IconName }> = {
  text: { noun: 'text', icon: 'create-outline' },
  photo: { noun: 'photo', icon: 'camera-outline' },
  voice: { noun: 'recording', icon: 'mic-outline' },
};

export interface ModeProps {
  /** Keeps it on the phone, and moves on to its drafts. */
  onCapture: (capture: NewCapture) => Promise<void>;
}
