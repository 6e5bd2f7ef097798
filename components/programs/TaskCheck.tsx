import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTickTask } from '@/api/programs';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { sizes, space } from '@/constants/theme';
import type { Enrollment } from '@/core/programs/enrollment';
import type { Task } from '@/core/programs/program';

export function TaskCheck({ enrollment, task }: { enrollment: Enrollment; task: Task }): ReactNode {
  const onError = useErrorToast();
  const tick = useTickTask(enrollment.id, task.id);
  const isDone = tick.isPending ? tick.variables : enrollment.completedTaskIds.includes(task.id);

  function toggle(): void {
    void selectionAsync();
    tick.mutate(!isDone, { onError });
  }

  return (
    <Tappable
      role="checkbox"
      aria-label={task.text}
      aria-checked={isDone}
      onPress={toggle}
      style={styles.row}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isDone ? 'accent' : 'neutral'}
        size={space.lg}
      />
      <Text fills tone={isDone ? 'neutral' : undefined} style={isDone && styles.done}>
        {task.text}
      </Text>
    </Tappable>
  );
}

// The circle sits under the centre of a list row's icon.
const INSET = (sizes.badge - space.lg) / 2;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: INSET + space.sm + space.xs,
    paddingLeft: INSET,
    paddingVertical: space.sm,
  },
  done: { textDecorationLine: 'line-through' },
});
