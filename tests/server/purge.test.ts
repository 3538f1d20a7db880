import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { COMPANY_ID } from '@/domain/records';
import { mediaFolderIn, uploadsFolderIn } from '@/server/media/files';
import {
  DAY,
  deletionOf,
  pullChanges,
  pushAll,
  startTestServer,
  upsert,
  type TestAccount,
  type TestServer,
} from './support';

let server: TestServer;
let owner: TestAccount;
beforeEach(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterEach(() => server.stop());

async function pass(days: number) {
  server.advance(days * DAY);
  await server.runBackground();
}
const has = async (key: string, account = owner) => (await account.get(`/media/${key}`)).status === 200;
const files = () => readdir(join(mediaFolderIn(server.settings.dataDir), owner.user.teamId));

async function attach(key: string, content = key, account = owner) {
  const photo = upsert('photo', { ownerType: 'document', remoteKey: key, fileName: `${key}.pdf` });
  await account.put(`/media/${key}`, Buffer.from(content));
  await pushAll(account, [photo]);
  return photo;
}

test('deleted content and its files go after 30 days, and the tombstone stays', async () => {
  const [deleted] = [await attach('deleted'), await attach('kept')];
  await pass(100);
  await pushAll(owner, [deletionOf(deleted)]);
  const stored = async () => JSON.stringify(await server.db.selectFrom('records').selectAll().execute());

  await pass(29);
  expect(await stored()).toContain('deleted.pdf');
  expect(await has('deleted')).toBe(true);

  await pass(2);
  expect(await stored()).not.toContain('deleted.pdf');
  expect([await has('deleted'), await has('kept')]).toEqual([false, true]);
  expect(await files()).toHaveLength(1);
  const { changes } = await pullChanges(owner);
  expect(changes.find(({ entityId }) => entityId === deleted.entityId).op).toBe('delete');
});

test('a file waits 30 days for its record', async () => {
  await owner.put('/media/early', Buffer.from('early'));
  await pass(29);
  expect(await has('early')).toBe(true);
  await pass(2);
  expect(await has('early')).toBe(false);
});

test('a replaced logo stays for 30 days, however old it is', async () => {
  const company = (logo: object | null, updatedAt: Date) =>
    upsert('company', { id: COMPANY_ID, logo, updatedAt });
  await owner.put('/media/logo', Buffer.from('logo'));
  await pushAll(owner, [company({ key: 'logo', width: 1, height: 1 }, server.clock())]);
  await pass(365);
  await pushAll(owner, [company(null, server.clock())]);
  await pass(29);
  expect(await has('logo')).toBe(true);
  await pass(2);
  expect(await has('logo')).toBe(false);
});

test('bytes that another key or another team still uses stay', async () => {
  const other = await server.signUp();
  await attach('twin', 'same bytes');
  await attach('unused', 'same bytes', other);
  await owner.put('/media/unused', Buffer.from('same bytes'));
  await pass(31);
  expect([await has('unused'), await has('twin'), await has('unused', other)]).toEqual([false, true, true]);
});

test('one run purges more than a batch', async () => {
  const clients = Array.from({ length: 450 }, () => upsert('client', { name: 'Gone' }));
  await pushAll(owner, clients);
  await pushAll(owner, clients.map(deletionOf));
  await pass(31);
  const left = await server.db
    .selectFrom('records')
    .select('entity')
    .where('payload', 'is not', null)
    .execute();
  expect(left.map(({ entity }) => entity)).toEqual(['riskLevel', 'riskLevel', 'riskLevel']);
});

test("a killed server's half uploads are removed, and running ones are not", async () => {
  await attach('first');
  const folder = uploadsFolderIn(server.settings.dataDir);
  await Promise.all(['stale', 'running'].map((name) => writeFile(join(folder, name), 'half')));
  await utimes(join(folder, 'stale'), 0, 0);
  await pass(0);
  expect(await readdir(folder)).toEqual(['running']);
});
