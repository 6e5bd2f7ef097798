export { SessionForm as default } from '@/components/liveSessions/SessionForm';
