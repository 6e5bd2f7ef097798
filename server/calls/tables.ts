import type { Generated, Selectable } from 'kysely';

export interface CallTables {
  callSeats: {
    id: Generated<string>;
    roomId: string;
    userId: string;
    socketId: string;
    isHost: boolean;
    heldUntil: string;
  };
}

export type Seat = Selectable<CallTables['callSeats']>;
