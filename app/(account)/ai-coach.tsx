export { AiCoachChat as default } from '@/components/aiCoach/AiCoachChat';
