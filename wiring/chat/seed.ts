export { seedChat as seed } from '@/dev/seed/chat';
