import type { DraftOf } from '@/core/entries/entry';
import type { MealItem } from '@/core/entries/values';
import { atLocalTime, MINUTE_MS, shiftInstant } from '@/core/time';
import { pick, vary } from '@/dev/seed/variety';

function food(name: string, grams: number, carbsG: number, kcal: number): MealItem {
  return { name, grams, carbsG, kcal };
}

const MENU: Record<string, [MealItem[], ...MealItem[][]]> = {
  '07:30': [
    [food('Oatmeal', 240, 27, 180), food('Blueberries', 75, 11, 45)],
    [food('Scrambled eggs', 110, 1, 200), food('Whole wheat toast', 33, 15, 90)],
    [food('Bagel', 105, 55, 275), food('Orange juice', 248, 25, 115)],
  ],
  '12:30': [
    [food('Lentil soup', 300, 30, 220)],
    [food('Chicken salad', 280, 12, 380)],
    [food('Turkey sandwich', 200, 42, 420), food('Apple', 180, 25, 95)],
  ],
  '18:45': [
    [food('Salmon', 140, 0, 290), food('Broccoli', 150, 10, 55), food('Quinoa', 120, 25, 145)],
    [food('Chicken curry', 240, 16, 260), food('White rice', 200, 56, 260)],
    [food('Pizza', 240, 80, 640)],
  ],
};

export function mealsOn(day: string, zone: string): DraftOf<'meal'>[] {
  return Object.entries(MENU).map(([time, choices]) => ({
    type: 'meal',
    takenAt: shiftInstant(
      atLocalTime(day, time, zone),
      Math.round(vary(`late ${day} ${time}`, 0, 40)) * MINUTE_MS,
    ),
    value: { items: pick(`${day} ${time}`, choices) },
  }));
}
