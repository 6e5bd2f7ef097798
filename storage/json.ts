import type { z } from 'zod';

/** Undefined for a value that is missing or damaged, so that it costs only itself. */
export function parseStored<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
