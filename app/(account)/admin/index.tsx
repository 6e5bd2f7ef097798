import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { ReportedRepliesRow } from '@/components/aiCoach/ReportedReplies';
import { CommunityAdminRows } from '@/components/community/rows';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

export default function AdminRoute(): ReactNode {
  if (useMe().role !== 'admin') return <Redirect href="/" />;
  return (
    <Screen title="Admin panel">
      <Card isList>
        <CommunityAdminRows />
        <ReportedRepliesRow />
        <ListRow
          icon="medkit-outline"
          tone="blue"
          title="Coaches"
          detail="Approve applications"
          onPress={() => router.push('/admin/coaches')}
        />
        <ListRow
          icon="git-compare-outline"
          tone="purple"
          title="Assignments"
          detail="Give members a coach"
          onPress={() => router.push('/admin/assignments')}
        />
        <ListRow
          icon="map-outline"
          tone="teal"
          title="Programs"
          detail="Write and edit programs"
          onPress={() => router.push('/admin/programs')}
        />
        <ListRow
          icon="star-outline"
          tone="warning"
          title="Premium grants"
          detail="Give someone Premium until a date"
          onPress={() => router.push('/admin/premium')}
        />
      </Card>
    </Screen>
  );
}
