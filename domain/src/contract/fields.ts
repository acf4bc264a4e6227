import { z } from 'zod';
import { LIMITS } from '../limits';
import { isBlank } from '../text/blank';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
/** Grows with each change, so that a slow reply never overwrites a newer event. */
export const versionSchema = z.int();

/** Text typed by a person, which is empty if none of it can be seen. PostgreSQL cannot store NUL, so neither engine is given one. */
export function typedText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Text may not contain a NUL character')
    .overwrite((text) => (isBlank(text) ? '' : text));
}

export const noteSchema = typedText(LIMITS.noteLength);
export const titleSchema = typedText(LIMITS.titleLength).min(1);
export const searchSchema = typedText(LIMITS.titleLength);

export const byIdSchema = z.object({ id: idSchema });
export const doneSchema = z.object({ ok: z.literal(true) });

export const pageQuerySchema = z.object({
  cursor: typedText(500).optional(),
  limit: z.int().min(1).max(LIMITS.pageRows).optional(),
});

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
