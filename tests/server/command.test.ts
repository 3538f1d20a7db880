import { writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { version } from '@/package.json';
import { openDatabase } from '@/server/database/open';
import { readSettings } from '@/server/settings';
import { clientOf, freshData, PASSWORD, signUpAt } from './support';
import { bundleCommand, type Command } from './support/process';

let command: Command;
let data: Awaited<ReturnType<typeof freshData>>;
beforeAll(() => {
  command = bundleCommand();
});
beforeEach(async () => {
  data = await freshData();
});
afterEach(() => data.remove());
afterAll(() => command.remove());

async function expectOneLine(args: string[], env: Record<string, string>, line: RegExp) {
  const { code, stdout, stderr } = await command.run(args, { ...data.env, ...env });
  expect({ code, stdout, lines: stderr.trimEnd().split('\n') }).toEqual({
    code: 1,
    stdout: '',
    lines: [expect.stringMatching(line)],
  });
  return stderr;
}

test('--help, --version and a mistyped command', async () => {
  expect(await command.run(['--version'])).toEqual({ code: 0, stdout: `${version}\n`, stderr: '' });
  expect((await command.run(['--help'])).stdout).toContain('backup <folder>');
  await expectOneLine(['bakup'], {}, /Unknown command "bakup"/);
  await expectOneLine(['backup'], {}, /backup <folder>/);
  await expectOneLine([], { PORT: 'eighty' }, /^PORT must be/);
});

test('a taken port and a database that does not answer get one line each', async () => {
  const occupant = createServer((socket) => socket.destroy());
  await new Promise<void>((resolve) => occupant.listen(0, '127.0.0.1', resolve));
  const { port } = occupant.address() as AddressInfo;
  try {
    await expectOneLine([], { PORT: String(port) }, new RegExp(`^Port ${port} is in use`));
    const DATABASE_URL = `postgres://app:hunter22@127.0.0.1:${port}/reports`;
    expect(await expectOneLine([], { DATABASE_URL }, /^Cannot open the database/)).not.toContain('hunter22');
  } finally {
    occupant.close();
  }
});

test('an unwritable data folder and a damaged database get one line each', async () => {
  const file = join(data.env.DATA_DIR, 'database.sqlite');
  await writeFile(file, 'This is not a database. '.repeat(100));
  await expectOneLine([], { DATA_DIR: join(file, 'data') }, /^Cannot write to the data folder/);
  await expectOneLine([], { DATABASE_URL: '' }, /^Cannot open the database .*database\.sqlite/);
});

test('a database from a newer release is refused', async () => {
  const db = await openDatabase(readSettings(data.env));
  await sql`insert into schema_versions (version) values (999)`.execute(db);
  await db.destroy();
  await expectOneLine([], {}, /newer release/);
});

test.each([
  ['PORT', '65536'],
  ['PUBLIC_URL', 'reports.example.com'],
  ['PUBLIC_URL', 'https://example.com/reports'],
  ['DATABASE_URL', 'mysql://example.com/reports'],
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_URL', 'smtp://'],
  ['SMTP_URL', 'smtp://user:12/34@mail.example.com'],
  ['MAIL_FROM', 'Reports'],
  ['TRUST_PROXY', '10.0.0.0/8/3'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['SIGN_UP', 'no'],
  ['SIGN_UPS_PER_HOUR', '0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name} must be`);
});

test('SMTP needs a sender, and blank settings are unset ones', () => {
  expect(() => readSettings({ SMTP_URL: 'smtp://mail.example.com' })).toThrow('MAIL_FROM must be');
  expect(readSettings({ PORT: ' ', SMTP_URL: '', TRUST_PROXY: '' })).toEqual(readSettings({}));
});

test('a password with special characters is named as the cause, and a scheme may be in capitals', () => {
  expect(() => readSettings({ SMTP_URL: 'smtp://user:a#b@mail.example.com' })).toThrow('percent-encoded');
  expect(readSettings({ PUBLIC_URL: 'HTTPS://Example.com/' }).publicUrl).toBe('https://example.com');
});

test('the fullest log holds no secret', async () => {
  const server = await command.serve({ ...data.env, LOG_LEVEL: 'info' });
  const stranger = clientOf(server.url);
  const owner = await signUpAt(server.url);
  const { inviteCode } = (await owner.get('/team')).body.team;
  await signUpAt(server.url, { inviteCode });
  await stranger.get('/reset-password?token=link-secret&lang=en', { accept: 'text/html' });
  await stranger.post('/auth/reset/confirm', { token: 'link-secret', password: PASSWORD });
  await stranger.post('/auth/login', Buffer.from(`{"password": ${PASSWORD}`), {
    'content-type': 'application/json',
  });

  const { stdout, stderr } = await server.end();
  expect(stdout).toContain('/reset-password');
  for (const secret of [PASSWORD, owner.token, inviteCode, 'link-secret'])
    expect(stdout + stderr).not.toContain(secret);
});
