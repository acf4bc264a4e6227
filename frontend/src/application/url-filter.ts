import { searchSchema, typeUrlValues } from '@road-inspect/domain';
import { z } from 'zod';

// A list's filter lives in its route's parameters, described by a zod object whose fields are all optional.

function isUnset(value: unknown): boolean {
  return !value || (Array.isArray(value) && value.length === 0);
}

/** A list keeps those of its items that are valid. */
function validPart(field: z.ZodType, value: unknown): unknown {
  const whole = field.safeParse(value);
  if (whole.success || !Array.isArray(value)) return whole.data;
  return field.safeParse(value.filter((item) => field.safeParse([item]).success)).data;
}

/** Reads a link's parameters, leaving out any that make no sense. */
export function filterFromParams<Schema extends z.ZodObject>(
  schema: Schema,
  params: object,
): z.infer<Schema> {
  const typed = typeUrlValues(schema, params);
  const entries = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => [
    name,
    validPart(field, typed[name]),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => !isUnset(value)));
}

/** Names every field, so that a link replaces whatever the list had before. */
export function filterToParams<Schema extends z.ZodObject>(
  schema: Schema,
  filter: z.infer<Schema>,
): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.keys(schema.shape).map((name) => [
      name,
      isUnset(filter[name]) ? undefined : String(filter[name]),
    ]),
  );
}

/** For a list with a search box and nothing more. */
export const searchFilterSchema = z.object({ q: searchSchema.optional() });
