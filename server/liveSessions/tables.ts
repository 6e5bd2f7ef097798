import type { Generated } from 'kysely';
import type { Span } from '@/core/consults/hours';

export interface LiveSessionTables {
  liveSessions: Span & {
    id: Generated<string>;
    hostId: string;
    title: string;
    seats: number;
    roomId: Generated<string>;
  };
}
