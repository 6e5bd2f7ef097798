import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenLink } from '@/components/community/useOpenLink';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function CrisisSupport(): ReactNode {
  const open = useOpenLink();
  return (
    <>
      <Text variant="strong">If anyone is in danger now, call your local emergency number.</Text>
      <View>
        <ListRow
          icon="call-outline"
          tone="info"
          title="Call or text 988"
          detail="United States and Canada"
          onPress={() => open('tel:988')}
        />
        <ListRow
          icon="call-outline"
          tone="info"
          title="Call 116 123"
          detail="Samaritans, UK and Ireland"
          onPress={() => open('tel:116123')}
        />
        <ListRow
          icon="globe-outline"
          tone="info"
          title="Find a helpline"
          detail="Other countries, at findahelpline.com"
          onPress={() => open('https://findahelpline.com')}
        />
      </View>
    </>
  );
}
