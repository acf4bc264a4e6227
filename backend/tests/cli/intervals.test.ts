import { expect, test } from 'vitest';
import { commandLine } from '../support/command-line';
import { startTestServer } from '../support/test-server';

test('intervals are set one by one, removed with "none", and reach signed-in phones', async () => {
  const server = await startTestServer();
  const { engineer } = await server.organization();
  const { run, attempt } = commandLine(server);
  await run(
    'org',
    'set',
    'roads.test',
    '--response-days',
    '5=1, 4=7',
    '--survey-days',
    'primary=30',
  );
  expect(await run('org', 'set', 'roads.test', '--response-days', '4=none,3=28')).toContain(
    '--response-days 3=28,5=1',
  );
  expect((await engineer.call('getAccount')).organization.intervals).toEqual({
    responseDays: { 3: 28, 5: 1 },
    inspectionDays: {},
    surveyDays: { primary: 30 },
  });
  expect((await attempt(['org', 'set', 'roads.test', '--response-days', '6=1'])).stderr).toContain(
    '"6" is not one of 1, 2, 3, 4, 5',
  );
});
