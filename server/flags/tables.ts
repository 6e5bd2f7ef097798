import type { Generated } from 'kysely';
import type { GlucoseAlert } from '@/core/glucose/alerts';

export interface FlagTables {
  flags: {
    id: Generated<string>;
    userId: string;
    /** The reading that raised it, when that was entered by hand. */
    entryId: string | null;
    side: GlucoseAlert;
    /** The furthest from the range that glucose went. */
    mgdl: number;
    firstAt: string;
    lastAt: string;
    seenAt: string | null;
  };
}
