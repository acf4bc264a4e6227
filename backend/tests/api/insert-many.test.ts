import { expect, test } from 'vitest';
import { loadDefects } from '../../src/application/defects/defect-records';
import { startTestServer } from '../support/test-server';

test.each([
  ['that need no escape', ['', ' a, b ', 'NULL', 'null', '{x}', "it's", 'Οδός 🚧']],
  ['that need one', ['a "b"', 'c:\\new', 'two\nlines', '\t', 'null', '']],
])('rows that are inserted together keep texts %s, and their nulls', async (_name, notes) => {
  const server = await startTestServer();
  const org = await server.organization();
  // Enough for several statements on SQLite, the last of them shorter.
  const defects = Array.from({ length: 205 }, (_, index) => ({
    note: notes[index % notes.length]!,
    rejectReason: index === 204 ? 'duplicate' : null,
    confidence: [null, 1e-7, 0.1 + 0.2][index % 3] ?? null,
  }));

  const ids = await org.seedDefects(...defects);

  expect(await loadDefects(server.services, org.id, ids)).toMatchObject(defects);
});
