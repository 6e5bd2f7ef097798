import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDeleteAccount } from '@/api/privacy';
import { TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { deletionSchema } from '@/core/accounts/deletion';

export default function DeleteAccountRoute(): ReactNode {
  const deletion = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { confirmation: '' },
  });
  return (
    <FormScreen
      title="Delete account"
      submitLabel="Delete everything"
      submitTone="danger"
      form={form}
      onSubmit={(typed) => deletion.mutateAsync(typed)}
    >
      <Text>
        You are signed out everywhere at once, and leave your coaches, challenges and circles. Your
        entries, photos, chats and posts are purged within 30 days. This cannot be undone.
      </Text>
      <Notice
        tone="warning"
        icon="card-outline"
        title="A subscription is cancelled separately"
        text="If you pay for Premium, cancel it in your phone’s app store, or the store will go on charging you."
      />
      <Button
        label="Export my data first"
        variant="soft"
        onPress={() => router.push('/settings/export')}
      />
      <TextField
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
