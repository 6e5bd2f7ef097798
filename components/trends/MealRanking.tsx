import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMealRanking } from '@/api/trends';
import { PeriodBar } from '@/components/trends/DateBar';
import { openTrend } from '@/components/trends/links';
import { LoadedDays } from '@/components/trends/LoadedDays';
import type { TrendScreenProps } from '@/components/trends/TrendRoute';
import { usePeriod } from '@/components/trends/usePeriod';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { radii, sizes, space, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import type { Person } from '@/core/accounts/user';
import { localDay } from '@/core/time';
import { riseNumber, type Dish, type MealRanking as Ranking } from '@/core/trends/meals';
import { formatCount, plural } from '@/core/wording';

interface DishListProps {
  title: string;
  tone: ToneName;
  dishes: Dish[];
  /** The rise that fills a bar. */
  scaleMgdl: number;
  person: Person;
}

function DishList({ title, tone, dishes, scaleMgdl, person }: DishListProps): ReactNode {
  const { tones } = useTheme();
  if (dishes.length === 0) return null;
  const heading = (
    <Text variant="small" tone="neutral">
      Peak rise, {person.glucoseUnit}
    </Text>
  );
  return (
    <Card title={title} accessory={heading} isList>
      {dishes.map(({ name, count, carbsG, riseMgdl, lastAt }) => (
        <ListRow
          key={lastAt}
          title={name}
          detail={`${formatCount(carbsG)} g carbs · ${count === 1 ? 'Measured once' : `Average of ${count}`}`}
          onPress={() =>
            openTrend('day', { memberId: person.id, day: localDay(lastAt, person.timezone) })
          }
          trailing={
            <Row gap="xs" style={styles.rise}>
              <Text variant="subheading">{riseNumber(riseMgdl, person.glucoseUnit)}</Text>
              <Icon name="chevron-forward" size={sizes.smallIcon} />
            </Row>
          }
        >
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * Math.max(riseMgdl, 0)) / scaleMgdl}%`,
                backgroundColor: tones[tone].strong,
              },
            ]}
          />
        </ListRow>
      ))}
    </Card>
  );
}

function RankedMeals({ ranking, person }: { ranking: Ranking; person: Person }): ReactNode {
  const { mealCount, measuredCount, gentlest, steepest } = ranking;
  if (measuredCount === 0) {
    return (
      <EmptyState
        icon="restaurant-outline"
        title={mealCount === 0 ? 'No meals in these days' : 'No meal has a figure yet'}
        text="A meal needs a reading just before it, one at 1 hour and one at 2 hours, and no other meal within 2 hours."
      />
    );
  }
  const shared = {
    person,
    scaleMgdl: Math.max(1, ...[...gentlest, ...steepest].map((dish) => dish.riseMgdl)),
  };
  return (
    <>
      <DishList {...shared} title="Steepest" tone="orange" dishes={steepest} />
      <DishList
        {...shared}
        title={steepest.length > 0 ? 'Gentlest' : 'Measured so far'}
        tone="teal"
        dishes={gentlest}
      />
      <Text variant="small" tone="neutral">
        {formatCount(measuredCount)} of {plural(mealCount, 'meal')} had enough readings and no other
        meal within 2 hours. Medicine, activity and the time of day also change a rise.
      </Text>
    </>
  );
}

export function MealRanking({ person, day, subtitle }: TrendScreenProps): ReactNode {
  const choice = usePeriod(person.timezone, '30', day);
  const query = useMealRanking(person.id, choice.period);
  return (
    <Screen title="Meal response" subtitle={subtitle}>
      <PeriodBar choice={choice} />
      <LoadedDays query={query}>
        {(ranking) => <RankedMeals ranking={ranking} person={person} />}
      </LoadedDays>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rise: { minWidth: sizes.emblem, justifyContent: 'flex-end' },
  bar: { height: space.xs, minWidth: space.xs, marginTop: space.xs, borderRadius: radii.pill },
});
