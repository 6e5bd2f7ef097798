import type { Generated, Selectable } from 'kysely';
import type { CircleDetails } from '@/core/circles/circle';

export interface CircleTables {
  circles: CircleDetails & { id: Generated<string> };
  circleMembers: { circleId: string; userId: string };
  posts: {
    id: Generated<string>;
    circleId: string;
    parentId: string | null;
    authorId: string;
    text: string;
    createdAt: string;
    hidden: Generated<boolean>;
    deletedAt: string | null;
  };
  blocks: {
    id: Generated<string>;
    blockerId: string;
    blockedId: string;
    /** As it was then, so that a block cannot be used to follow someone to a new name. */
    name: string;
  };
}

export type PostRow = Selectable<CircleTables['posts']>;
