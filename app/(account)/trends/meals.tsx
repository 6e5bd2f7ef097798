import type { ReactNode } from 'react';
import { MealRanking } from '@/components/trends/MealRanking';
import { TrendRoute } from '@/components/trends/TrendRoute';

export default function MealsRoute(): ReactNode {
  return <TrendRoute screen={MealRanking} />;
}
