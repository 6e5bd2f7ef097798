import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FORM_LINKS, type FormLink } from '@/components/entries/formLinks';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Ring } from '@/components/ui/Ring';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { useNow } from '@/context/clock';
import { roundTo } from '@/core/numbers';
import type { DaySummary } from '@/core/today/summary';
import { describeAge, formatCount, formatDuration, plural } from '@/core/wording';

const FULL_RING_STEPS = 8000;
const FULL_RING_SLEEP_MINUTES = 8 * 60;
const FULL_RING_MEALS = 3;

interface TileProps {
  label: string;
  /** Opens in place of Trends while there is no figure. */
  form: FormLink;
  figure?: string;
  caption: string;
  progress?: number;
}

function Tile({ label, form, figure, caption, progress }: TileProps): ReactNode {
  return (
    <Tappable
      onPress={() => (figure ? router.navigate('/trends') : router.push(form.href))}
      style={styles.tile}
    >
      <Card gap="xxs" style={styles.card}>
        <Row>
          <Text variant="label" tone="neutral" fills>
            {label}
          </Text>
          {progress === undefined ? (
            <IconBadge name={form.icon} tone={form.tone} />
          ) : (
            <Ring progress={progress} tone={form.tone} size={sizes.badge}>
              <Icon name={form.icon} tone={form.tone} size={sizes.smallIcon} />
            </Ring>
          )}
        </Row>
        <Text variant="heading">{figure ?? '–'}</Text>
        <Text variant="small" tone="neutral">
          {figure ? caption : 'Tap to log'}
        </Text>
      </Card>
    </Tappable>
  );
}

export function Tiles({ summary }: { summary: DaySummary }): ReactNode {
  const now = useNow();
  const { steps, sleepMinutes, carbsG, mealCount, latestWeight } = summary;
  const tiles: TileProps[] = [
    {
      label: 'Steps',
      form: FORM_LINKS.steps,
      figure: steps === undefined ? undefined : formatCount(steps),
      caption: `of ${formatCount(FULL_RING_STEPS)}`,
      progress: (steps ?? 0) / FULL_RING_STEPS,
    },
    {
      label: 'Sleep',
      form: FORM_LINKS.sleep,
      figure: sleepMinutes === undefined ? undefined : formatDuration(sleepMinutes),
      caption: 'last night',
      progress: (sleepMinutes ?? 0) / FULL_RING_SLEEP_MINUTES,
    },
    {
      label: 'Carbs',
      form: FORM_LINKS.meal,
      figure: carbsG === undefined ? undefined : `${formatCount(carbsG)} g`,
      caption: `from ${plural(mealCount, 'meal')}`,
      progress: mealCount / FULL_RING_MEALS,
    },
    {
      label: 'Weight',
      form: FORM_LINKS.weight,
      figure: latestWeight && `${roundTo(latestWeight.value.numbers[0], 1)} kg`,
      caption: latestWeight ? describeAge(latestWeight.takenAt, now) : '',
    },
  ];
  const trackedFirst = [
    ...tiles.filter((tile) => tile.figure),
    ...tiles.filter((tile) => !tile.figure),
  ];
  return (
    <Row wraps style={styles.grid}>
      {trackedFirst.map((tile) => (
        <Tile key={tile.label} {...tile} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, paddingTop: space.sm + space.xs },
});
