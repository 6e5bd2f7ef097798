import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ReplyCache } from '@/api/queryClient';
import { Welcome } from '@/components/accounts/Welcome';
import { useSession } from '@/context/session';

export default function WelcomeRoute(): ReactNode {
  const { session } = useSession();
  if (session) return <Redirect href="/" />;
  return (
    <ReplyCache>
      <Welcome />
    </ReplyCache>
  );
}
