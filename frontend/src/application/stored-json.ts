import type { z } from 'zod';
import { logError } from './log';

/** Null for what is missing, damaged or of another shape. Only for data that the server can give again. */
export async function readStored<Value>(
  reading: Promise<string | null>,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await reading;
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    // Only the kind of error, since a parser's message quotes the text, which may be a token.
    logError('read stored data', (error as Error).name);
    return null;
  }
}
