import { deliverNudgesJob, writeNudgesJob } from '@/server/aiCoach/jobs';
import { aiCoachRoutes } from '@/server/aiCoach/routes';
import { chatRoutes } from '@/server/chat/routes';
import { chatSockets } from '@/server/chat/sockets';
import { chat } from '@/server/database/migrations/16-chat';
import { aiCoach } from '@/server/database/migrations/17-ai-coach';

export const migrations = { '16-chat': chat, '17-ai-coach': aiCoach };
export const routes = [chatRoutes, aiCoachRoutes];
export const sockets = [chatSockets];
export const jobs = [deliverNudgesJob, writeNudgesJob];
