import { randomUUID } from 'node:crypto';
import { pullAll, pushAll, upsert } from '../support/push';
import { startTestServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: '2027-01-06T08:00:00.000Z' })));
afterAll(() => server.stop());

const client = (fields: object = {}) => upsert('client', { name: 'Alpha Foods', ...fields });
const numbered = (ops: unknown[]) => ({ ops: ops.map((op, index) => ({ id: String(index), ...op })) });

test('the latest updatedAt wins however it is spelled, and a tie has one winner in either order', async () => {
  const account = await server.signUp();
  const id = randomUUID();
  await pushAll(account, [client({ id, name: 'Later', updatedAt: '2027-01-06T08:00:00Z' })]);
  await pushAll(account, [client({ id, name: 'Earlier', updatedAt: '2027-01-06T09:30:00+02:00' })]);
  expect(await pullAll(account, 'client')).toMatchObject([{ name: 'Later' }]);

  const tied = ['A', 'B'].map((name) => client({ id, name, updatedAt: '2027-01-07T00:00:00.000Z' }));
  const other = await server.signUp();
  await pushAll(account, tied);
  await pushAll(other, tied.reverse());
  expect(await pullAll(account, 'client')).toEqual(await pullAll(other, 'client'));
});

test('the cursor is the server’s, so an old edit that is uploaded late is not missed', async () => {
  const account = await server.signUp();
  const { since } = (await account.get('/sync/pull')).body;
  await pushAll(account, [client({ updatedAt: '2020-01-01T00:00:00.000Z' })]);
  const { body } = await account.get(`/sync/pull?since=${since}`);
  expect(body.changes).toMatchObject([{ entity: 'client', op: 'upsert' }]);
  expect(body.since > since).toBe(true);
});

test('pushing a batch twice changes nothing', async () => {
  const account = await server.signUp();
  const [kept, deleted] = [client(), client()];
  const erase = ({ entityId }) => ({
    entity: 'client',
    entityId,
    op: 'delete',
    payload: { updatedAt: '2099-01-01T00:00:00Z' },
  });
  const child = upsert('inspection', { clientId: kept.entityId, date: '2027-01-06' });
  const batch = [kept, deleted, child, erase(kept), erase(deleted)];
  await pushAll(account, batch);
  const first = (await account.get('/sync/pull')).body;
  await pushAll(account, batch);

  expect((await account.get('/sync/pull')).body).toEqual(first);
  expect(first.changes).toContainEqual(
    expect.objectContaining({ entityId: kept.entityId, op: 'upsert', kept: true }),
  );
  expect(first.changes).toContainEqual(expect.objectContaining({ entityId: deleted.entityId, op: 'delete' }));
});

test('a bad op is refused alone, with its field named', async () => {
  const account = await server.signUp();
  const device = { clientId: randomUUID(), name: 'Hose', lastReview: '2027-01-06', cycleMonths: 12 };
  const { body } = await account.post(
    '/sync/push',
    numbered([
      upsert('user', { role: 'owner' }),
      { ...client(), entityId: 'not-a-uuid' },
      { ...client(), entityId: randomUUID() },
      client({ name: ' ' }),
      client({ name: 5 }),
      upsert('device', { ...device, lastReview: '2027-02-30' }),
      upsert('device', { ...device, cycleMonths: 121 }),
      client({ updatedAt: '2999-12-31T23:59:59.999Z' }),
      client({ name: 'Good', addedLater: 'kept' }),
    ]),
  );
  expect(body.rejected.map(({ reason }) => reason)).toEqual([
    'invalid: entity',
    'invalid: entityId',
    'invalid: id',
    'required: name',
    'invalid: name',
    'date: lastReview',
    'cycle: cycleMonths',
    'invalid: updatedAt',
  ]);
  expect(await pullAll(account, 'client')).toMatchObject([{ name: 'Good', addedLater: 'kept' }]);
});

test('a record without a stamp, or a delete without a payload, takes the time of its op', async () => {
  const account = await server.signUp();
  const id = randomUUID();
  const at = (hour: number) => ({
    entity: 'riskLevel',
    entityId: id,
    createdAt: `2027-01-06T0${hour}:00:00Z`,
  });
  const level = (label: string) => ({ op: 'upsert', payload: { id, label, color: '#000000', rank: 4 } });
  await pushAll(account, [
    { ...at(2), ...level('Later') },
    { ...at(1), ...level('Earlier') },
  ]);
  expect((await pullAll(account, 'riskLevel')).at(-1)).toMatchObject({
    label: 'Later',
    updatedAt: '2027-01-06T02:00:00.000Z',
  });
  await pushAll(account, [{ ...at(3), op: 'delete', payload: null }]);
  expect(await pullAll(account, 'riskLevel')).toHaveLength(3);
});

test('no stamp at the end of time can freeze a record', async () => {
  const account = await server.signUp();
  const end = '2999-12-31T23:59:59.999Z';
  const ops = [
    { ...client(), op: 'delete', payload: { updatedAt: end } },
    upsert('riskLevel', { label: 'Severe', color: '#000', rank: 4, movedAt: end }),
  ];
  const { body } = await account.post('/sync/push', numbered(ops));
  expect(body.rejected.map(({ reason }) => reason)).toEqual(['invalid: updatedAt', 'invalid: movedAt']);
});

test('a seal is write-once; an identical repeat is accepted', async () => {
  const account = await server.signUp();
  const ids = { clientId: randomUUID(), inspectionId: randomUUID(), findings: [], photoIds: [] };
  const seal = upsert('seal', {
    ...ids,
    fingerprint: 'a'.repeat(64),
    bodyKey: 'first',
    signedAt: '2027-01-06T08:00:00Z',
  });
  const forged = upsert('seal', { ...seal.payload, bodyKey: 'second', updatedAt: '2099-01-01T00:00:00Z' });
  const { body } = await account.post('/sync/push', numbered([seal, seal, forged]));
  expect(body.rejected).toEqual([{ id: '2', reason: 'sealImmutable' }]);
  expect(await pullAll(account, 'seal')).toEqual([seal.payload]);

  const reopen = { ...seal, op: 'delete', payload: { updatedAt: '2098-01-01T00:00:00Z' } };
  await pushAll(account, [reopen, upsert('seal', { ...seal.payload, updatedAt: '2099-01-01T00:00:00Z' })]);
  expect(await pullAll(account, 'seal')).toEqual([]);
});

test('a photo cannot be pointed at another file', async () => {
  const account = await server.signUp();
  const photo = upsert('photo', { ownerType: 'finding', printKey: 'first' });
  const swapped = upsert('photo', {
    ...photo.payload,
    printKey: 'second',
    updatedAt: '2099-01-01T00:00:00Z',
  });
  const { body } = await account.post('/sync/push', numbered([photo, swapped]));
  expect(body.rejected).toEqual([{ id: '1', reason: 'invalid: printKey' }]);
});

test('a large pull comes in pages that miss and repeat nothing', async () => {
  const account = await server.signUp();
  const clients = Array.from({ length: 150 }, () => client({ note: 'x'.repeat(20_000) }));
  await pushAll(account, clients);
  expect((await account.get('/sync/pull')).body.more).toBe(true);
  expect((await pullAll(account, 'client')).map(({ id }) => id)).toEqual(
    clients.map(({ entityId }) => entityId),
  );
});
