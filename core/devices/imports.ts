import { z } from 'zod';
import { glucoseUnitSchema } from '@/core/glucose/units';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

/** Starts the device record id of every reading that came from a file. */
export const FILE_RECORD_PREFIX = 'file:';

export const dateOrderSchema = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** The code of the refusal that asks which way round a file's dates are. */
export const DATE_ORDER_NEEDED = 'date_order_needed';

const skippedRowsSchema = z.object({ reason: z.string(), count: z.number(), firstRow: z.number() });
export type SkippedRows = z.infer<typeof skippedRowsSchema>;

export const importReportSchema = z.object({
  format: z.string(),
  unit: glucoseUnitSchema,
  readings: z.number(),
  firstAt: z.string().nullable(),
  lastAt: z.string().nullable(),
  skipped: z.array(skippedRowsSchema),
  saved: z.number(),
  duplicates: z.number(),
});
export type ImportReport = z.infer<typeof importReportSchema>;
