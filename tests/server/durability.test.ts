import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { uploadsFolderIn } from '@/server/media/files';
import {
  clientOf,
  freshData,
  postgresUrl,
  pullChanges,
  pushAll,
  signUpAt,
  until,
  upsert,
  type Client,
} from './support';
import { bundleCommand, type Command } from './support/process';

let command: Command;
let made: Awaited<ReturnType<typeof freshData>>[] = [];
beforeAll(() => {
  command = bundleCommand();
});
afterAll(async () => {
  command.remove();
  for (const data of made) await data.remove();
});

async function freshEnv(options?: { embedded: boolean }) {
  made = [await freshData(options), ...made];
  return made[0].env;
}

/** Four devices that each upload a file and push its record, again and again, noting what was acknowledged. */
function keepWriting(client: Client) {
  const acknowledged = { files: new Map<string, Buffer>(), records: [] as string[] };
  let stopped = false;
  const devices = Array.from({ length: 4 }, async () => {
    while (!stopped) {
      const [key, bytes] = [randomUUID(), randomBytes(50_000)];
      if ((await client.put(`/media/${key}`, bytes)).status === 200) acknowledged.files.set(key, bytes);
      const photo = upsert('photo', { ownerType: 'document', remoteKey: key });
      await pushAll(client, [photo]);
      acknowledged.records.push(photo.entityId);
    }
  });
  const ended = Promise.allSettled(devices);
  const stop = async () => {
    stopped = true;
    return (await ended).filter(({ status }) => status === 'rejected');
  };
  return { ...acknowledged, stop };
}

const idsIn = (changes: { entityId: string }[]) => changes.map(({ entityId }) => entityId);

test('whatever was acknowledged survives kill -9', async () => {
  const env = await freshEnv();
  let server = await command.serve(env);
  const { token } = await signUpAt(server.url);
  for (const count of [5, 30]) {
    const writing = keepWriting(clientOf(server.url, token));
    await until(() => writing.records.length >= count);
    await server.end('SIGKILL');
    await writing.stop();

    server = await command.serve(env);
    const client = clientOf(server.url, token);
    expect(idsIn((await pullChanges(client)).changes)).toEqual(expect.arrayContaining(writing.records));
    for (const [key, bytes] of writing.files)
      expect((await client.get(`/media/${key}`)).bytes.equals(bytes)).toBe(true);
  }
  await server.end();
});

test('on SIGTERM it finishes an upload in flight and ends cleanly', async () => {
  const env = await freshEnv();
  const server = await command.serve(env);
  const { token } = await signUpAt(server.url);
  const upload = request(`${server.url}/media/late`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}` },
  });
  upload.write('first half, ');
  await until(async () => (await readdir(uploadsFolderIn(env.DATA_DIR)).catch(() => [])).length === 1);

  const ended = server.end('SIGTERM');
  await until(async () => (await fetch(`${server.url}/health`).catch(() => undefined))?.status !== 200);
  const [response] = await once(upload.end('second half'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ code: 0, stderr: '' });

  const again = await command.serve(env);
  expect((await clientOf(again.url, token).get('/media/late')).bytes.toString()).toBe(
    'first half, second half',
  );
  await again.end();
});

test('two processes start at once on one database, and a pull misses none of their concurrent pushes', async () => {
  const env = await freshEnv();
  const servers = await Promise.all([command.serve(env), command.serve(env)]);
  const { token } = await signUpAt(servers[0].url);
  const clients = servers.map(({ url }) => clientOf(url, token));

  const pushed: string[] = [];
  let pushing = true;
  const devices = Array.from({ length: 8 }, async (_, device) => {
    for (let round = 0; round < 15; round++) {
      const ops = Array.from({ length: 1 + ((device * round) % 20) }, () =>
        upsert('client', { name: 'New' }),
      );
      await pushAll(clients[device % 2], ops);
      pushed.push(...idsIn(ops));
    }
  });
  const followers = clients.map(async (client) => {
    const seen: string[] = [];
    for (let since: string | undefined, last = false; !last;) {
      last = !pushing;
      const page = await pullChanges(client, since);
      seen.push(...idsIn(page.changes.filter(({ entity }) => entity === 'client')));
      since = page.since;
    }
    return seen;
  });
  await Promise.all(devices).finally(() => (pushing = false));

  for (const seen of await Promise.all(followers)) expect(seen.sort()).toEqual(pushed.sort());
  await Promise.all(servers.map((server) => server.end()));
});

test('a backup made during writes is consistent, and restores under a new epoch', async () => {
  const [env, target] = [await freshEnv({ embedded: true }), await freshEnv({ embedded: true })];
  const folder = (await freshEnv({ embedded: true })).DATA_DIR;
  const server = await command.serve(env);
  const owner = await signUpAt(server.url);
  const { epoch } = await pullChanges(owner);
  const writing = keepWriting(owner);
  await until(() => writing.records.length >= 10);

  const earlier = [...writing.records];
  expect(await command.run(['backup', folder], env)).toMatchObject({ code: 0, stderr: '' });
  expect(await writing.stop()).toEqual([]);
  expect((await command.run(['backup', folder], env)).stderr).toContain('is not empty');
  expect((await command.run(['restore', folder], env)).stderr).toContain('holds a database');
  await server.end();

  expect(await command.run(['restore', folder], target)).toMatchObject({ code: 0, stderr: '' });
  const restored = await command.serve(target);
  const client = clientOf(restored.url, owner.token);
  const after = await pullChanges(client);
  expect(after.epoch).not.toBe(epoch);
  expect(idsIn(after.changes)).toEqual(expect.arrayContaining(earlier));
  for (const { payload } of after.changes.filter(({ entity }) => entity === 'photo')) {
    const { bytes } = await client.get(`/media/${payload.remoteKey}`);
    expect(bytes.equals(writing.files.get(payload.remoteKey)!)).toBe(true);
  }
  await restored.end();
});

test('there is no backup of nothing, and no restore from nothing', async () => {
  const env = await freshEnv({ embedded: true });
  const folder = join(env.DATA_DIR, 'backup');
  expect((await command.run(['backup', folder], env)).stderr).toContain('There is no data');
  expect((await command.run(['restore', folder], env)).stderr).toContain('not a complete backup');
  expect(existsSync(join(env.DATA_DIR, 'database.sqlite'))).toBe(false);
});

(postgresUrl ? test : test.skip)(
  'with PostgreSQL, restore brings back the media and renews the epoch',
  async () => {
    const env = await freshEnv();
    const folder = (await freshEnv({ embedded: true })).DATA_DIR;
    const server = await command.serve(env);
    const owner = await signUpAt(server.url);
    await owner.put('/media/photo', Buffer.from('photo'));
    const { epoch } = await pullChanges(owner);

    expect((await command.run(['backup', folder], env)).stdout).toContain('pg_dump');
    await rm(join(env.DATA_DIR, 'media'), { recursive: true });
    expect((await command.run(['restore', folder], env)).code).toBe(0);
    expect((await owner.get('/media/photo')).bytes.toString()).toBe('photo');
    expect((await pullChanges(owner)).epoch).not.toBe(epoch);
    await server.end();
  },
);
