import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { accountCode } from '@/core/accounts/directory';
import { describeConditions } from '@/core/accounts/user';

export function IdentityCard(): ReactNode {
  const { id, name, conditions } = useMe();
  return (
    <Card isList>
      <ListRow
        title={name}
        detail={describeConditions(conditions)}
        leading={<Avatar name={name} size={sizes.header} />}
        onPress={() => router.push('/settings/profile/edit')}
      >
        <Text variant="small" tone="neutral">
          Account code {accountCode(id)}
        </Text>
      </ListRow>
    </Card>
  );
}
