import { randomUUID } from 'node:crypto';
import { isProblem, type Photo } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { withoutMetadata } from '../../src/adapters/media/jpeg-metadata';
import { clientOf, type TestClient } from '../support/client';
import { commandLine } from '../support/command-line';
import { testJpeg } from '../support/photos';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

const KILLS = 50;
const PHONES = 4;

interface Filing {
  id: string;
  kind: 'defect' | 'inspection';
  photo: Buffer;
  /** Set once the server has acknowledged the photo. */
  key?: string;
}

/** As the outbox does it: an acknowledged photo is not sent again, and the id never changes. */
async function send(client: TestClient, filing: Filing, onAcknowledged: () => void) {
  if (!filing.key) {
    filing.key = await client.upload(filing.photo);
    onAcknowledged();
  }
  const common = { id: filing.id, ...TOWN_CENTRE, photoKeys: [filing.key] };
  if (filing.kind === 'defect')
    await client.call('createDefect', { ...common, type: 'crack', severity: 2 });
  else await client.call('createInspection', { ...common, result: 'pass' });
  onAcknowledged();
}

async function everyRecord(client: TestClient) {
  const records: { id: string; photos: Photo[] }[] = [];
  for (const list of ['listDefects', 'listInspections'] as const) {
    let cursor: string | undefined;
    do {
      const page = await client.call(list, { cursor, limit: 200 });
      records.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return records;
}

test(
  `SIGKILL ${KILLS} times during writes loses no acknowledged record or photo, and doubles none`,
  { timeout: 900_000 },
  async () => {
    const setup = await startTestServer();
    const { token } = (await setup.organization()).inspector;
    await setup.stop();
    const filings: Filing[] = [];
    const interrupted: Filing[] = [];
    let interruptions = 0;
    let photosTaken = 0;

    async function nextFiling(): Promise<Filing> {
      const photo = await testJpeg(photosTaken++);
      const filing = {
        id: randomUUID(),
        kind: filings.length % 2 ? 'defect' : 'inspection',
        photo,
      } as const;
      filings.push(filing);
      return filing;
    }

    for (let round = 0; round < KILLS; round++) {
      const server = await commandLine(setup).serve();
      const client = clientOf(server.url, token);
      // The kill follows one phone's acknowledgement at once, and finds the others at any point of a write.
      let repliesLeft = 3 + (round % 11);
      const onAcknowledged = () => void (--repliesLeft === 0 && server.kill());
      const phone = async () => {
        for (;;) {
          const filing = interrupted.pop() ?? (await nextFiling());
          try {
            await send(client, filing, onAcknowledged);
          } catch (error) {
            if (isProblem(error)) throw error;
            interruptions++;
            return void interrupted.push(filing);
          }
        }
      };
      await Promise.all(Array.from({ length: PHONES }, phone));
      await server.kill();
    }

    const { url } = await commandLine(setup).serve();
    const client = clientOf(url, token);
    for (const filing of interrupted) await send(client, filing, () => undefined);
    const records = await everyRecord(client);

    expect(interruptions).toBe(KILLS * PHONES);
    expect(filings.length).toBeGreaterThan(2 * KILLS);
    expect(records.map(({ id }) => id).sort()).toEqual(filings.map(({ id }) => id).sort());
    for (const { id, photos } of records) {
      const stored = Buffer.from(await (await fetch(url + photos[0]!.url)).arrayBuffer());
      expect(
        stored.equals(withoutMetadata(filings.find((filing) => filing.id === id)!.photo)),
      ).toBe(true);
      expect(
        (await (await fetch(url + photos[0]!.thumbnailUrl)).arrayBuffer()).byteLength,
      ).toBeGreaterThan(0);
    }
  },
);
