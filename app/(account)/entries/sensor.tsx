import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SensorReadings, sensorReadingsSchema } from '@/components/history/SensorReadings';

export default function SensorReadingsRoute(): ReactNode {
  const { data: params } = sensorReadingsSchema.safeParse(useLocalSearchParams());
  return params ? <SensorReadings {...params} /> : <Redirect href="/history" />;
}
