import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import type { Food } from '@/core/foods/food';

/** Suggestions on one line, which leaves the screen to the meal itself. */
export function FoodStrip({
  foods,
  onPress,
}: {
  foods: Food[];
  onPress: (food: Food) => void;
}): ReactNode {
  if (foods.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.foods}
    >
      {foods.map((food, index) => (
        <Button
          key={index}
          label={food.name}
          name={`Add ${food.name}`}
          icon="add"
          variant="soft"
          tone="neutral"
          isSmall
          onPress={() => onPress(food)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  foods: { gap: space.sm, paddingHorizontal: space.md },
});
