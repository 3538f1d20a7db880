import { createHash, randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { uploadsFolderIn } from '@/server/media/files';
import { startTestServer, until, type TestAccount, type TestServer } from './support';

let server: TestServer;
let owner: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.stop());

test('a teammate gets the same bytes, whatever type they were sent as', async () => {
  const member = await server.join(owner);
  const types = ['image/jpeg', 'application/json', 'text/plain', 'multipart/form-data', 'not a type', ''];
  for (const [index, type] of types.entries()) {
    const bytes = randomBytes(100_000);
    expect((await owner.put(`/media/type-${index}`, bytes, { 'content-type': type })).status).toBe(200);
    expect((await member.get(`/media/type-${index}`)).bytes.equals(bytes)).toBe(true);
  }
  expect((await owner.put('/media/empty', Buffer.alloc(0))).status).toBe(200);
  expect((await member.get('/media/empty')).status).toBe(200);
});

test('a key is written once', async () => {
  expect((await owner.put('/media/once', Buffer.from('first'))).status).toBe(200);
  expect((await owner.put('/media/once', Buffer.from('first'))).status).toBe(200);
  expect((await owner.put('/media/once', Buffer.from('second'))).status).toBe(409);
  expect((await owner.get('/media/once')).bytes.toString()).toBe('first');
});

test('of several uploads at once to one key, one wins whole', async () => {
  const versions = Array.from({ length: 6 }, () => randomBytes(300_000));
  const statuses = await Promise.all(
    versions.map(async (bytes) => (await owner.put('/media/race', bytes)).status),
  );
  expect(statuses.toSorted()).toEqual([200, 409, 409, 409, 409, 409]);
  expect((await owner.get('/media/race')).bytes.equals(versions[statuses.indexOf(200)])).toBe(true);
});

test('keys that differ only in case are different files', async () => {
  await owner.put('/media/Case', Buffer.from('upper'));
  await owner.put('/media/case', Buffer.from('lower'));
  expect((await owner.get('/media/Case')).bytes.toString()).toBe('upper');
  expect((await owner.get('/media/case')).bytes.toString()).toBe('lower');
});

test('a hash key takes only the bytes that match it', async () => {
  const bytes = randomBytes(1000);
  const path = `/media/sha256-${createHash('sha256').update(bytes).digest('hex')}`;
  expect((await owner.put(path, bytes.subarray(1))).status).toBe(422);
  expect((await owner.get(path)).status).toBe(404);
  expect((await owner.put(path, bytes)).status).toBe(200);
});

test.each(['..%2Fdatabase.sqlite', '.hidden', 'a%00b', 'a%5Cb', '%E0%A4%A'])(
  'the key %s is refused',
  async (key) => {
    for (const answer of [
      await owner.put(`/media/${key}`, Buffer.from('x')),
      await owner.get(`/media/${key}`),
    ]) {
      expect([answer.status, answer.body.code]).toEqual([400, 'invalid']);
    }
  },
);

test.each(['text/html', 'image/svg+xml', 'text/javascript'])('%s never runs as a page', async (type) => {
  const path = `/media/${type.replace(/\W/g, '')}.html`;
  await owner.put(path, Buffer.from('<script>alert(1)</script>'), { 'content-type': type });
  expect(Object.fromEntries((await owner.get(path)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

test('an upload that is cut halfway leaves nothing, and its retry arrives whole', async () => {
  const bytes = randomBytes(400_000);
  const unfinished = async () => (await readdir(uploadsFolderIn(server.settings.dataDir))).length;
  const upload = request(`${server.url}/media/cut`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${owner.token}`, 'content-length': bytes.length },
  }).on('error', () => {});
  upload.write(bytes.subarray(0, 200_000));
  await until(async () => (await unfinished()) === 1);
  expect((await owner.get('/media/cut')).status).toBe(404);
  upload.destroy();
  await until(async () => (await unfinished()) === 0);
  expect((await owner.get('/media/cut')).status).toBe(404);

  await owner.put('/media/cut', bytes);
  expect((await owner.get('/media/cut')).bytes.equals(bytes)).toBe(true);
});
