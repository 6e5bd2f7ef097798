import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LocationSwitch } from '@/components/challenges/LocationSwitch';
import { CoachAccess } from '@/components/settings/CoachAccess';
import { ProfileSwitch } from '@/components/settings/ProfileSwitch';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

export default function PrivacyRoute(): ReactNode {
  return (
    <Screen title="Privacy">
      <CoachAccess />
      <Card isList>
        <ProfileSwitch
          name="aiConsent"
          icon="sparkles-outline"
          title="Share with the AI"
          detail="Lets it read your notes, photos and recordings, and coach you from your week’s logs."
        />
        <LocationSwitch />
      </Card>
      <Card isList>
        <ListRow
          icon="document-text-outline"
          tone="neutral"
          title="Privacy policy"
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          icon="document-text-outline"
          tone="neutral"
          title="Terms of use"
          onPress={() => router.push('/legal/terms')}
        />
      </Card>
    </Screen>
  );
}
