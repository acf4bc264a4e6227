import type { z } from 'zod';

/** Null for what is missing, damaged or of another shape. Only for data that the server can give again. */
export async function readStored<Value>(
  reading: Promise<string | null>,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await reading) ?? ''));
  } catch {
    return null;
  }
}
