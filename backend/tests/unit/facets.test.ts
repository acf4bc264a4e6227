import { DEFECT_SOURCES, DEFECT_STATUSES, DEFECT_TYPES, SEVERITIES } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { facetOf } from '../../src/application/defects/facets';

test('each trait keeps the code that databases have stored', () => {
  const base = { status: 'pending', severity: 1, type: 'pothole', source: 'ai' } as const;
  const codesOf = (trait: string, values: readonly (string | number)[]) =>
    Object.fromEntries(values.map((value) => [value, facetOf({ ...base, [trait]: value })]));
  expect(codesOf('status', DEFECT_STATUSES)).toEqual({
    pending: 128,
    validated: 1152,
    rejected: 2176,
    resolved: 3200,
  });
  expect(codesOf('severity', SEVERITIES)).toEqual({ 1: 128, 2: 256, 3: 384, 4: 512, 5: 640 });
  expect(codesOf('type', DEFECT_TYPES)).toEqual({
    pothole: 128,
    crack: 132,
    rutting: 136,
    sign_damage: 140,
    marking_wear: 144,
    other: 148,
  });
  expect(codesOf('source', DEFECT_SOURCES)).toEqual({ ai: 128, manual: 129 });
});
