import { useOutboxSender } from '@/api/entries';
import { usePurchaseReporter } from '@/api/billing';
import { useSocketConnection } from '@/api/socket';
import { useChatDelivery } from '@/api/chatOutbox';
import { usePhotoSender } from '@/api/photos';
import { useCaptureSender } from '@/api/drafts';
import { useKeepFoodLists } from '@/api/foods';
import { ReminderKeeper } from '@/components/reminders/ReminderKeeper';
import type { ReactNode } from 'react';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): ReactNode {
  useOutboxSender();
  useSocketConnection();
  useChatDelivery();
  usePhotoSender();
  useCaptureSender();
  useKeepFoodLists();
  usePurchaseReporter();
  return <ReminderKeeper />;
}
