import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { restore } from '@/server/backup/backup';
import { readSettings } from '@/server/settings';
import { clientOf, DAY, freshData, PASSWORD, pullChanges, startTestServer } from './support';

// Each sample is a backup that a release wrote. Never change one: add another when the format changes.
const samples = readdirSync('tests/formats').filter((name) => name.startsWith('server-'));

test.each(samples)('the data of %s still opens', async (name) => {
  const folder = join('tests/formats', name);
  const expected = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
  const { env, remove } = await freshData({ embedded: true });
  await restore(readSettings(env), folder);
  const server = await startTestServer({ env, embedded: true, now: expected.now });
  try {
    const owner = clientOf(server.url, expected.token);
    const signIn = async (email: string) =>
      (await server.stranger.post('/auth/login', { email, password: PASSWORD })).body;
    expect((await signIn(expected.user.email)).user).toMatchObject(expected.user);
    expect((await signIn('removed@example.com')).code).toBe('removed');
    expect((await owner.get('/team')).body).toMatchObject(expected.team);
    expect((await pullChanges(owner)).changes).toMatchObject(expected.changes);
    expect((await owner.get('/reminders')).body).toMatchObject(expected.reminders);

    // The purge must still see that the files are in use.
    server.advance(31 * DAY);
    await server.runBackground();
    for (const [key, text] of Object.entries(expected.media)) {
      expect((await owner.get(`/media/${key}`)).bytes.toString()).toBe(text);
    }
  } finally {
    await server.stop();
    await remove();
  }
});
