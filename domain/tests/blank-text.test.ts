import { expect, test } from 'vitest';
import { milestoneFault, rejectionSchema, titleSchema } from '../src';

test.each(['\u200b', ' \u200d\ufeff ', '\u2060\u00ad', '\u3164', '\u2800', '\u202e\n'])(
  'text with nothing to see (%j) is no reason and no title',
  (text) => {
    expect(rejectionSchema.safeParse({ reason: text }).success).toBe(false);
    expect(titleSchema.safeParse(text).success).toBe(false);
    expect(milestoneFault('cancel', text, 0)).toBe('note_required');
  },
);

test('unseen characters within real text are kept', () => {
  const worker = '👷\u200d♀\ufe0f';
  expect(rejectionSchema.parse({ reason: worker })).toEqual({ reason: worker });
});
