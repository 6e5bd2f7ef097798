import type { ReactNode } from 'react';
import { usePurchaseReporter } from '@/api/billing';
import { useChatDelivery } from '@/api/chatOutbox';
import { useCaptureSender } from '@/api/drafts';
import { useOutboxSender } from '@/api/entries';
import { useKeepFoodLists } from '@/api/foods';
import { usePhotoSender } from '@/api/photos';
import { useSocketConnection } from '@/api/socket';
import { ReminderKeeper } from '@/components/reminders/ReminderKeeper';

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
