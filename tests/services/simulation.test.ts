import type { Command, Edit } from '@/domain/commands/edits';
import { RuleError } from '@/domain/errors';
import { isSame } from '@/domain/merge';
import { keyOf } from '@/domain/records';
import { mediaOf, referencesOf } from '@/domain/references';
import { sealedReport } from '@/domain/report';
import { ApiError, type Call } from '@/services/api';
import { storeChanges } from '@/server/sync/store';
import { waitingUploads } from '@/services/sync/uploads';
import { DAY, startTestServer, type TestAccount, type TestServer } from '../server/support';
import { pullAll } from '../support/push';
import { disk, TestDevice } from './support/device';
import { Dice, randomCommand } from './support/randomWork';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const STEPS = 60;

let server: TestServer;
let account: TestAccount;
let firstLevels;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-06T08:00:00.000Z', embedded: true });
  account = await server.signUp();
  firstLevels = await pullAll(account, 'riskLevel');
});
afterAll(() => server.stop());

// Fastify's `inject` loads this ES module, which Jest cannot, for cookies, which the app does not use.
jest.doMock('cookie', () => ({}));

/** Reaches the real routes several times faster than HTTP does. */
const callWithoutSocket: Call = async ({ method = 'GET', url, params, data, headers, responseType }) => {
  const response = await server.app.inject({
    method,
    url,
    query: params?.since ? params : {},
    payload: method === 'PUT' ? Buffer.from(data) : data,
    headers: { ...headers, authorization: `Bearer ${account.token}` },
  });
  if (response.statusCode >= 400) throw new ApiError(response.body, response.statusCode);
  return responseType === 'arraybuffer' ? response.rawPayload : response.json();
};

const content = ({ updatedAt, restoredAt, movedAt, order, rank, useCount, photoIds, ...rest }) => rest;

/** Three devices working at random over a faulty network, and what their users were told was saved. */
class World {
  dice: Dice;
  devices: TestDevice[] = [];
  faulty = false;
  /** With clocks that are reset at will, no device can know which of two unrelated edits came last. */
  jumpyClocks: boolean;
  versions = new Map<string, object[]>();
  deletedVersions = new Map<string, object[]>();
  sealBodies = new Map<string, string>();
  private writesLeft = new Map<string, number>();
  private busy = new Set<TestDevice>();
  private echoes: (() => Promise<unknown>)[] = [];

  constructor(seed: number) {
    this.dice = new Dice(seed);
    this.jumpyClocks = seed % 4 === 0;
  }

  async begin() {
    for (const table of ['refs', 'records', 'media'] as const) await server.db.deleteFrom(table).execute();
    const levels = firstLevels.map((level, index) => ({ ...level, id: this.dice.uuid(), rank: index }));
    const changes = levels.map((payload) => ({
      entity: 'riskLevel',
      entityId: payload.id,
      op: 'upsert',
      payload,
    }));
    await storeChanges(server.db, account.user.teamId, changes, server.clock());
    for (const level of levels) this.versions.set(keyOf('riskLevel', level.id), [content(level)]);

    disk.values.clear();
    disk.beforeWrite = (key) => {
      const device = key.split('/')[1];
      this.writesLeft.set(device, (this.writesLeft.get(device) ?? Infinity) - 1);
      if (this.writesLeft.get(device)! < 0) throw new Error('The app was ended');
    };
    for (const clockError of [0, -DAY, DAY]) {
      const device: TestDevice = new TestDevice(
        (request) => this.send(device, request),
        () => server.clock().getTime(),
      );
      Object.assign(device, { clockError, newId: this.dice.uuid });
      this.devices.push(await device.start());
      await device.sync();
    }
    this.faulty = true;
  }

  private async send(device: TestDevice, request: Parameters<Call>[0]) {
    const deliver = () => callWithoutSocket(request);
    if (!this.faulty || (request.url?.startsWith('/media') && !request.method)) return deliver();
    const { chance, pick } = this.dice;
    if (chance(0.1)) throw new ApiError('Lost or refused', pick([undefined, undefined, 500, 401]));
    if (request.method && chance(0.15)) this.echoes.push(deliver);
    const answer = await deliver();
    // Life goes on while the answer is on its way.
    if (chance(0.15)) await this.work(device);
    if (chance(0.1)) await this.step();
    if (chance(0.1)) throw new ApiError('The answer was lost');
    return answer;
  }

  async step() {
    const { chance, pick } = this.dice;
    const device = pick(this.devices.filter((one) => !this.busy.has(one)));
    if (!device) return;
    if (this.jumpyClocks && chance(0.1)) device.clockError = pick([0, -DAY, DAY]);
    if (chance(0.1)) await this.echoes.splice(Math.floor(this.dice.roll() * this.echoes.length), 1)[0]?.();
    const crash = chance(0.12);
    if (crash) this.writesLeft.set(device.id, pick([0, 1, 2, 3, 4, 6, 9]));

    this.busy.add(device);
    if (chance(0.68)) await this.work(device);
    else await device.sync().catch((error) => expectFault(error));
    this.busy.delete(device);

    this.writesLeft.delete(device.id);
    if (crash) {
      const shown = device.records();
      await device.start();
      // What the app showed is exactly what a restart finds: a failed write left no part behind.
      expect(device.records()).toEqual(shown);
    }
  }

  private async work(device: TestDevice) {
    server.advance(10_000);
    const command = await randomCommand(device, this.dice);
    const before = device.records();
    let edits: Edit[] = [];
    const watched: Command = (data, context) => (edits = command(data, context));
    try {
      await device.perform(watched);
    } catch (error) {
      return expectFault(error);
    }
    for (const edit of edits) {
      const key = keyOf(edit.entity, edit.entityId);
      const note = (log: Map<string, object[]>, record) =>
        log.set(key, [...(log.get(key) ?? []), content(record)]);
      if (edit.op === 'delete') note(this.deletedVersions, before[key]);
      else if (edit.after) note(this.versions, edit.payload);
      if (edit.file) this.sealBodies.set(edit.entityId, edit.file.text);
    }
  }

  async calm() {
    this.faulty = false;
    for (let round = 0; round < 3; round++) {
      server.advance(10 * 60_000);
      for (const device of this.devices) {
        await device.uploader.retryFailed();
        await device.sync();
      }
    }
  }
}

function expectFault(error: unknown) {
  if (!(error instanceof ApiError || error instanceof RuleError)) throw error;
}

async function check(world: World) {
  const newcomer = await new TestDevice(callWithoutSocket).start();
  await newcomer.sync();
  const records = newcomer.records();
  const { data } = newcomer;

  for (const device of world.devices) {
    expect(device.records()).toEqual(records);
    expect(device.replica.tables.op.all()).toEqual([]);
    expect(waitingUploads(device.replica)).toEqual([]);
  }

  for (const [key, versions] of world.versions) {
    const acceptable = world.jumpyClocks ? versions : versions.slice(-1);
    const outcomes = [
      ...(records[key] ? [content(records[key])] : []),
      ...(world.deletedVersions.get(key) ?? []),
    ];
    // It holds its latest edit, or someone who had seen that edit deleted it.
    if (!outcomes.some((outcome) => acceptable.some((version) => isSame(version, outcome)))) {
      expect({ key, outcomes }).toEqual({ key, outcomes: acceptable });
    }
  }

  expect(data.all('riskLevel').length).toBeGreaterThan(0);
  for (const [key, record] of Object.entries(records)) {
    const entry = { entity: key.split('/')[0], record };
    const needs = referencesOf(entry, data.where('followUp', 'findingId', record.id));
    expect({ key, orphanOf: needs.filter(({ entity, id }) => !data.get(entity, id)) }).toEqual({
      key,
      orphanOf: [],
    });
    for (const media of mediaOf(entry)) await newcomer.downloader.fetch(media);
    if (record.ownerType === 'finding')
      expect(data.get('finding', record.ownerId).photoIds).toContain(record.id);
  }

  for (const seal of data.all('seal')) {
    const body = Buffer.from(await newcomer.files.read(seal.bodyKey)).toString();
    expect(body).toBe(world.sealBodies.get(seal.id));
    const printed = sealedReport(body, seal.fingerprint).content.findings.flatMap(({ photos }) => photos);
    for (const { key } of printed) expect(await newcomer.files.read(key)).toBeDefined();
  }
  return Object.values(records);
}

test(
  `${RUNS} random runs of three devices under faults lose nothing and end in agreement`,
  async () => {
    const seen = { sealed: 0, restored: 0 };
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
      try {
        const world = new World(seed);
        await world.begin();
        for (let step = 0; step < STEPS; step++) await world.step();
        await world.calm();
        const records = await check(world);
        if (records.some((record) => record.bodyKey)) seen.sealed++;
        if (records.some((record) => record.restoredAt)) seen.restored++;
      } catch (error) {
        error.message = `SIMULATION_SEED=${seed}\n${error.message}`;
        throw error;
      }
    }
    // The runs did reach the hard cases.
    expect(Math.min(seen.sealed, seen.restored)).toBeGreaterThanOrEqual(Math.floor(RUNS / 10));
  },
  60_000 + RUNS * 2000,
);
