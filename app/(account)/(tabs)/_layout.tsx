import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useUnreadCount } from '@/api/chat';
import { useMe } from '@/api/me';
import { TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout(): ReactNode {
  const unread = useUnreadCount();
  if (!useMe().onboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="coach" options={{ tabBarBadge: unread }} />
    </Tabs>
  );
}
