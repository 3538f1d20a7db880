import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { simpleParser, type AddressObject, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { instantAt } from '@/domain/dates';
import { COMPANY_ID } from '@/domain/records';
import type { ReminderJob } from '@/domain/reminders/job';
import { createMailer } from '@/server/mail/mailer';
import { startServer, type RunningServer, type StartOptions } from '@/server/start';
import { AWKWARD, AWKWARD_PARTS } from '../support/awkwardText';
import { DAY, MINUTE, startTestServer, until, type TestAccount, type TestServer } from './support';

const OWNER = 'owner@example.com';
const CONTACT = 'contact@example.com';

let inbox: (ParsedMail & { recipients: string[] })[];
let refused: Set<string>;
let smtpUrl: string;
let server: TestServer;
let others: RunningServer[];
let owner: TestAccount;
let stamp: number;

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(refused.has(address) ? Object.assign(new Error('Try later'), { responseCode: 451 }) : undefined),
  onData(stream, { envelope }, done) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    simpleParser(stream).then((mail) => done(void inbox.push({ ...mail, recipients })), done);
  },
});

beforeAll(async () => {
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  smtpUrl = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
});
afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));
afterEach(async () => {
  for (const other of others) await other.stop();
  await server.stop();
});

async function start({ timeZone = 'Europe/Berlin', language = 'en', withSmtp = true } = {}) {
  [inbox, refused, others, stamp] = [[], new Set(), [], Date.UTC(2027, 0)];
  const env = { LOG_LEVEL: 'silent', ...(withSmtp && { SMTP_URL: smtpUrl, MAIL_FROM: 'app@example.com' }) };
  server = await startTestServer({ now: '2027-01-06T12:00:00Z', env, realMailer: true });
  owner = await server.signUp({ email: OWNER, name: 'Ida Berg', country: 'GB', timeZone, language });
}

/** Another process on the same data. */
async function another(options: StartOptions = {}) {
  const settings = { ...server.settings, smtpUrl };
  others.push(await startServer(settings, { clock: server.clock, timers: false, ...options }));
  return others.at(-1)!.app.background;
}

async function push(entity: string, entityId: string, op: string, fields: object, as = owner) {
  const updatedAt = instantAt((stamp += 1000));
  const ops = [
    { id: randomUUID(), entity, entityId, op, payload: { ...fields, updatedAt }, createdAt: updatedAt },
  ];
  expect((await as.post('/sync/push', { ops })).body.rejected).toEqual([]);
}

async function save<T extends object>(entity: string, fields: T, as = owner) {
  const record = { id: randomUUID() as string, ...fields };
  await push(entity, record.id, 'upsert', record, as);
  return record;
}

const addClient = (fields: object = {}) =>
  save('client', { name: 'Alpha Foods', contactEmail: CONTACT, reminderTo: 'self', ...fields });
const addDocument = (client: { id: string }, expiresOn: string | null, title = 'Permit') =>
  save('document', { clientId: client.id, title, expiresOn });
const jobs = async (): Promise<ReminderJob[]> => (await owner.get('/reminders')).body.jobs;
const summary = async () =>
  (await jobs()).map((job) => `${job.sendOn} ${job.state} ${job.recipients.join()}`);

/** The mails that go out at this moment. */
async function at(instant: string) {
  const before = inbox.length;
  server.setTime(instant);
  await server.runBackground();
  return inbox.slice(before);
}
const recipientsAt = async (instant: string) => (await at(instant)).flatMap((mail) => mail.recipients).sort();

test.each([
  ['Europe/Berlin', '2027-03-16T07:00:00Z', '2027-04-08T06:00:00Z'],
  ['Asia/Kolkata', '2027-03-16T02:30:00Z', '2027-04-08T02:30:00Z'],
  ['Australia/Adelaide', '2027-03-15T21:30:00Z', '2027-04-07T22:30:00Z'],
])('mails go out 30 and 7 days ahead at 08:00 in %s, once', async (timeZone, ...moments) => {
  await start({ timeZone });
  await addDocument(await addClient(), '2027-04-15');
  expect(await summary()).toEqual([`2027-03-16 scheduled ${OWNER}`, `2027-04-08 scheduled ${OWNER}`]);
  for (const moment of moments) {
    expect(await at(instantAt(Date.parse(moment) - 1000))).toEqual([]);
    expect(await recipientsAt(moment)).toEqual([OWNER]);
    expect(await at(instantAt(Date.parse(moment) + DAY))).toEqual([]);
  }
  expect(await jobs()).toMatchObject(Array(2).fill({ state: 'sent', attempts: 1, itemType: 'document' }));
});

test('one mail per recipient and client lists the morning’s items, and replies go to the owner', async () => {
  await start();
  const member = await server.join(owner, { timeZone: 'Asia/Tokyo' });
  const client = await addClient({ reminderTo: 'both' });
  const clientId = client.id;
  await save('company', { id: COMPANY_ID, name: 'Berg Safety' });
  await save(
    'device',
    { clientId, name: 'Hoist', serial: 'H-7', lastReview: '2026-03-03', cycleMonths: 12 },
    member,
  );
  await save('qualification', { clientId, title: 'First aid', staffName: 'Ada', expiresOn: '2027-02-08' });
  await addDocument(client, null, 'Undated');
  await addDocument(await addClient({ name: 'Beta' }), '2027-03-03');

  const mails = await at('2027-02-01T07:00:00Z');
  expect(mails.map((mail) => `${mail.recipients} ${mail.subject}`).sort()).toEqual([
    `${CONTACT} Expiry reminder: Alpha Foods`,
    `${OWNER} Expiry reminder: Alpha Foods`,
    `${OWNER} Expiry reminder: Beta`,
  ]);
  const mail = mails.find(({ recipients }) => recipients[0] === CONTACT)!;
  expect((mail.replyTo as AddressObject).text).toBe(OWNER);
  expect(mail.text!.trim().split('\n\n').slice(1)).toEqual([
    'Qualification: First aid (Ada)\nExpiry date: 8 Feb 2027',
    'Device: Hoist (H-7)\nNext review: 3 Mar 2027',
    'Reply to this e-mail to reach Berg Safety.',
  ]);
});

test('a client without a valid address gets no job, and the owner still gets theirs', async () => {
  await start();
  await addDocument(await addClient({ reminderTo: 'client', contactEmail: '' }), '2027-01-20');
  expect(await jobs()).toEqual([]);
  await addDocument(await addClient({ reminderTo: 'both', contactEmail: 'reception' }), '2027-01-20');
  expect(await recipientsAt('2027-01-13T07:00:00Z')).toEqual([OWNER]);
});

test('jobs follow the date, the recipients and deletion', async () => {
  await start();
  const client = await addClient();
  const document = await addDocument(client, '2027-06-30');
  await server.runBackground();
  await save('document', { ...document, expiresOn: '2027-01-20' });
  expect(await summary()).toEqual([`2027-01-13 scheduled ${OWNER}`]);
  await save('client', { ...client, reminderTo: 'client' });
  expect(await summary()).toEqual([`2027-01-13 scheduled ${CONTACT}`]);
  await push('document', document.id, 'delete', {});
  expect(await at('2027-01-13T07:00:00Z')).toEqual([]);
  expect(await jobs()).toEqual([]);
});

test('an item that arrives before its client, or moves to another, is still reminded of', async () => {
  await start();
  const id = randomUUID();
  const document = await addDocument({ id }, '2027-01-20');
  expect(await jobs()).toEqual([]);
  await addClient({ id });
  expect(await jobs()).toHaveLength(1);
  await save('document', { ...document, clientId: (await addClient({ name: 'Beta' })).id });
  expect(await at('2027-01-13T07:00:00Z')).toMatchObject([{ subject: 'Expiry reminder: Beta' }]);
});

test('a late entry gets one mail the next morning, and no edit or undo repeats it', async () => {
  await start();
  const client = await addClient();
  const document = await addDocument(client, '2027-01-10');
  await addDocument(client, '2027-01-05', 'Expired');
  expect(await at('2027-01-07T06:59:00Z')).toEqual([]);
  expect(await at('2027-01-07T07:00:00Z')).toHaveLength(1);
  await save('document', { ...document, expiresOn: '2028-01-10' });
  await server.runBackground();
  await save('document', { ...document, title: 'Permit B' });
  await save('client', { ...client, name: 'Alpha' });
  expect(await at('2027-01-08T07:00:00Z')).toEqual([]);
});

test('an edit just after 08:00 does not lose the mail that is due', async () => {
  await start();
  const document = await addDocument(await addClient(), '2027-03-03');
  await server.runBackground();
  server.setTime('2027-02-01T07:00:05Z');
  await save('document', { ...document, title: 'Renamed' });
  expect((await at('2027-02-01T07:00:20Z'))[0]?.text).toContain('Renamed');
});

test('the hour follows the owner to another time zone', async () => {
  await start();
  await addDocument(await addClient(), '2027-01-20');
  await server.runBackground();
  await owner.patch('/me', { timeZone: 'America/New_York' });
  expect(await at('2027-01-13T12:59:00Z')).toEqual([]);
  expect(await at('2027-01-13T13:00:00Z')).toHaveLength(1);
});

test('after downtime only the latest missed job of each unexpired item goes out', async () => {
  await start();
  const client = await addClient();
  await addDocument(client, '2027-03-03', 'Both missed');
  await addDocument(client, '2027-03-20', 'First missed');
  await addDocument(client, '2027-02-20', 'Expired meanwhile');
  const mails = await at('2027-03-01T15:00:00Z');
  expect(mails.map(({ text }) => text!.match(/(?<=Document: ).*/g))).toEqual([
    ['Both missed', 'First missed'],
  ]);
  expect(await summary()).toEqual([
    `2027-02-18 sent ${OWNER}`,
    `2027-02-24 sent ${OWNER}`,
    `2027-03-13 scheduled ${OWNER}`,
  ]);
  await at('2027-05-01T00:00:00Z');
  expect(await jobs()).toEqual([]);
});

test('a refused mail is retried with backoff, without repeating the other recipient’s', async () => {
  await start();
  await addDocument(await addClient({ reminderTo: 'both' }), '2027-01-20');
  refused.add(CONTACT);
  expect(await recipientsAt('2027-01-13T07:00:00Z')).toEqual([OWNER]);
  const attempts = [];
  for (const time of ['07:00:59', '07:01:00', '07:02:59', '07:03:00']) {
    await at(`2027-01-13T${time}Z`);
    attempts.push((await jobs()).find(({ state }) => state === 'failed')!.attempts);
  }
  expect(attempts).toEqual([1, 2, 2, 3]);
  refused.clear();
  expect(await recipientsAt('2027-01-13T07:07:00Z')).toEqual([CONTACT]);
  expect(await jobs()).toMatchObject([{ state: 'sent', attempts: 4, recipients: [CONTACT, OWNER] }]);
});

test('a job that fails until its item expires stays on show and is not tried again', async () => {
  await start();
  await addDocument(await addClient(), '2027-01-20');
  refused.add(OWNER);
  await at('2027-01-13T07:00:00Z');
  refused.clear();
  expect(await at('2027-01-21T07:00:00Z')).toEqual([]);
  expect(await jobs()).toMatchObject([{ state: 'failed', attempts: 1 }]);
});

test('two processes send each mail once', async () => {
  await start();
  for (let n = 0; n < 12; n++) await addDocument(await addClient({ name: `Client ${n}` }), '2027-01-20');
  // Two connections in one thread would wait for each other's lock on SQLite, so there the runs share one.
  const second = server.settings.databaseUrl ? await another() : server.app.background;
  server.setTime('2027-01-13T07:00:00Z');
  await Promise.all([server.runBackground(), second.runAll()]);
  await (await another()).runAll();
  expect(new Set(inbox.map(({ subject }) => subject)).size).toBe(12);
  expect(inbox).toHaveLength(12);
});

test('a process that dies in mid-send has its mail repeated later, with the same Message-ID', async () => {
  await start();
  await addDocument(await addClient(), '2027-01-20');
  server.setTime('2027-01-13T07:00:00Z');
  const real = createMailer(server.settings);
  const hanging = await another({
    mailer: { delivers: true, send: (mail) => real.send(mail).then(() => new Promise(() => {})) },
  });
  void hanging.runAll();
  await until(() => inbox.length === 1);
  await server.runBackground();
  expect(inbox).toHaveLength(1);
  server.advance(10 * MINUTE);
  await server.runBackground();
  expect(inbox.map(({ messageId }) => messageId)).toEqual(Array(2).fill(inbox[0]!.messageId));
  expect(await jobs()).toMatchObject([{ state: 'sent' }]);
});

test('without SMTP a mail is written to disk once, and is sent when SMTP has been set up', async () => {
  await start({ withSmtp: false });
  await addDocument(await addClient(), '2027-01-20');
  await at('2027-01-13T07:00:00Z');
  await at('2027-01-14T07:00:00Z');
  expect(await readdir(join(server.settings.dataDir, 'mail'))).toHaveLength(1);
  expect(await jobs()).toMatchObject([{ state: 'scheduled', attempts: 0 }]);
  await (await another()).runAll();
  expect(inbox).toHaveLength(1);
  expect(await jobs()).toMatchObject([{ state: 'sent' }]);
});

test('users’ text stays text in the subject, the headers and the body', async () => {
  await start();
  const name = 'A\r\nBcc: other@example.com $t(app.name) {{client}} <i>';
  await addDocument(await addClient({ name }), '2027-01-20', `${AWKWARD}\0`);
  const [mail] = await at('2027-01-13T07:00:00Z');
  expect(mail).toMatchObject({
    recipients: [OWNER],
    subject: `Expiry reminder: ${name.replace('\r\n', ' ')}`,
  });
  expect(mail!.headers.has('bcc')).toBe(false);
  for (const part of AWKWARD_PARTS) expect(mail!.text).toContain(part);
  expect(mail!.html).not.toMatch(/<i>|<b>&"/);
});

test('the mail is in the owner’s language and writing direction', async () => {
  await start({ language: 'he' });
  await addDocument(await addClient({ reminderTo: 'client' }), '2027-01-20');
  const [mail] = await at('2027-01-13T07:00:00Z');
  expect(mail!.html).toContain('lang="he" dir="rtl"');
  expect(mail!.text).toContain('20 בינו׳ 2027');
  expect(mail!.text).toContain('\u2066Permit\u2069');
});

test('jobs are private to the team, and can be asked for by client', async () => {
  await start();
  const client = await addClient();
  const { id } = await addDocument(client, '2027-01-20');
  await addDocument(await addClient(), '2027-01-20');
  const member = await server.join(owner);
  expect((await member.get(`/reminders?clientId=${client.id}`)).body.jobs).toMatchObject([{ itemId: id }]);
  expect((await member.get('/reminders?clientId=%00')).status).toBe(400);
  expect((await (await server.signUp()).get(`/reminders?clientId=${client.id}`)).body.jobs).toEqual([]);
});
