import type { Generated } from 'kysely';
import type { Message } from '@/core/chat/message';

export interface ChatTables {
  conversations: { id: Generated<string>; memberId: string; coachId: string };
  messages: Message & { position: Generated<number>; recipientId: string };
  presences: { userId: string; socketId: string; expiresAt: string };
}
