import { describeIssues, problem, titleSchema } from '@road-inspect/domain';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

/** Makes a commander parser of a schema, so that bad values are refused with the flag's name. */
export function parsedBy<Schema extends z.ZodType>(
  schema: Schema,
  hint?: string,
): (text: string) => z.output<Schema> {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(hint ?? describeIssues(result.error));
    return result.data;
  };
}

export function wholeNumber(least: number, most: number): (text: string) => number {
  const schema = z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(least).max(most));
  return parsedBy(schema, `Give a whole number from ${least} to ${most}.`);
}

export const parseName = parsedBy(titleSchema, 'Give a name of 1 to 200 characters.');

export function requireChange(changes: object): void {
  if (Object.values(changes).every((value) => value === undefined))
    throw problem('invalid_input', 'Nothing to change. See --help for what can be set.');
}
