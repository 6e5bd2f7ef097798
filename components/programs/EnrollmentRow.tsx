import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Ring } from '@/components/ui/Ring';
import { sizes } from '@/constants/theme';
import type { Enrollment } from '@/core/programs/enrollment';
import { plural } from '@/core/wording';

const STATE_ICONS = {
  active: 'flag',
  paused: 'pause',
  completed: 'checkmark',
  left: 'close',
} as const;

function describeProgress({
  state,
  day,
  dayCount,
  waitsForPremium,
  completedTaskIds,
}: Enrollment): string {
  if (state === 'completed') return `Completed · ${plural(completedTaskIds.length, 'task')} done`;
  if (waitsForPremium) return `Paused on day ${day} of ${dayCount}, because Premium ended`;
  return `${state === 'paused' ? 'Paused on day' : 'Day'} ${day} of ${dayCount}`;
}

interface EnrollmentRowProps {
  enrollment: Enrollment;
  title?: string;
  onPress?: () => void;
}

export function EnrollmentRow({
  enrollment,
  title = enrollment.title,
  onPress,
}: EnrollmentRowProps): ReactNode {
  const ring = (
    <Ring progress={enrollment.day / enrollment.dayCount} size={sizes.badge}>
      <Icon name={STATE_ICONS[enrollment.state]} tone="accent" size={sizes.smallIcon} />
    </Ring>
  );
  return (
    <ListRow title={title} detail={describeProgress(enrollment)} leading={ring} onPress={onPress} />
  );
}
