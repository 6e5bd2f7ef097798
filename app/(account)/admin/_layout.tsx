import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { ThemedStack } from '@/components/navigation/ThemedStack';

export default function AdminLayout(): ReactNode {
  if (useMe().role !== 'admin') return <Redirect href="/" />;
  return <ThemedStack isTask={(route) => /\/(new|edit)$/.test(route)} />;
}
