export { ReminderSettings as default } from '@/components/reminders/ReminderSettings';
