export { useChatDelivery as useBackgroundWork } from '@/api/chatOutbox';
export { useUnreadCount } from '@/api/chat';
export { AiCoachCard } from '@/components/aiCoach/AiCoachCard';
export { ReportedRepliesRow as AdminRows } from '@/components/aiCoach/ReportedReplies';
export { TodayNudge } from '@/components/aiCoach/TodayNudge';
export { CoachChats } from '@/components/chat/CoachChats';
