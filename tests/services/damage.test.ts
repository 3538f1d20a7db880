import { disk } from './support/device';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { addPhotos, followUp } from '@/domain/commands/findings';
import { save } from '@/domain/commands/records';
import { mediaOf } from '@/domain/references';
import { startTestServer, type TestServer } from '../server/support';
import { recordFinding, seal, syncInTurn, twoDevices } from './support/scenes';

const SEED = Number(process.env.FUZZ_SEED ?? 7);
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: '2027-01-06T08:00:00.000Z' })));
afterAll(() => server.stop());

const damage = fc.oneof(
  fc.nat().map((at) => (text: string) => text.slice(0, at % text.length)),
  fc
    .nat()
    .map((at) => (text: string) => `${text.slice(0, at % text.length)}\0${text.slice(at % text.length)}`),
  fc
    .oneof(fc.string(), fc.json())
    // An empty list is a page, and a number is a format.
    .filter((junk) => junk !== '[]' && !Number(junk))
    .map((junk) => () => junk),
);

const KINDS = ['client', 'finding', 'photo', 'seal', 'riskLevel', 'op', 'upload', 'local'];

test.each([...KINDS.map((kind) => `${kind}/0`), 'format'])(
  'damage to the value %s is reported, and costs only unsent records that it held',
  async (value) => {
    for (const spoil of fc.sample(damage, { seed: SEED + value.length, numRuns: SCALE })) {
      const { a, b, inspection, finding } = await twoDevices(server);
      await a.perform(addPhotos(inspection, finding, [await a.takePhoto()]));
      await seal(a, inspection);
      await a.sync();
      const sent = a.records();
      await a.perform(followUp([finding], { status: 'done' }));
      const unsent = await recordFinding(a);
      await a.perform(addPhotos(unsent.inspection, unsent.finding, [await a.takePhoto()]));
      await seal(a, unsent.inspection);
      const spared = Object.entries(a.records()).filter(
        ([key]) => sent[key] || !key.startsWith(value.slice(0, -1)),
      );

      const key = `account/${a.id}/${value}#0`;
      disk.values.set(key, spoil(disk.values.get(key)));
      expect((await a.start()).replica.damaged).toEqual([value]);
      await syncInTurn(a, b);

      expect(a.records()).toEqual(Object.fromEntries(spared));
      expect(b.records()).toEqual(a.records());
      for (const [key, record] of spared)
        for (const media of mediaOf({ entity: key.split('/')[0], record })) await b.remote.download(media);
    }
  },
  60_000 * SCALE,
);

test('storage that is wiped under the running app fills again at the next start', async () => {
  const { a, b } = await twoDevices(server);
  for (const key of disk.values.keys()) if (key.includes(a.id)) disk.values.delete(key);
  await a.perform(save('client', randomUUID(), { name: 'Afterwards' }));
  await syncInTurn(a, b);
  await (await a.start()).sync();
  expect(a.records()).toEqual(b.records());
});
