export type { DayFigure } from '@/core/trends/indicators';
