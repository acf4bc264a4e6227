import { z } from 'zod';

function fromText(schema: z.core.$ZodType, text: string): unknown {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault)
    return fromText(schema.unwrap(), text);
  if (schema instanceof z.ZodArray)
    return text === '' ? [] : text.split(',').map((item) => fromText(schema.element, item));
  if (schema instanceof z.ZodNumber) return text.trim() === '' ? text : Number(text);
  if (schema instanceof z.ZodBoolean && (text === 'true' || text === 'false'))
    return text === 'true';
  return text;
}

/** Path and query values arrive as text. This gives each the type that its schema declares. */
export function typeUrlValues(schema: z.ZodObject, values: unknown): Record<string, unknown> {
  const texts = values as Record<string, string | string[] | undefined>;
  const typed: Record<string, unknown> = {};
  for (const [name, field] of Object.entries<z.core.$ZodType>(schema.shape)) {
    // A repeated parameter is the other usual way to write a list.
    if (texts[name] !== undefined) typed[name] = fromText(field, String(texts[name]));
  }
  return typed;
}
