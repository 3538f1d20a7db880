import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { limits, MEGABYTE } from '@/config/limits';
import { readDocx } from '../support/docx';
import { sampleFinding, sampleReport } from '../support/wordSamples';
import { clientOf, freshData, signUpAt, signUpForm, upsert, type TestAccount } from './support';
import { bundleCommand, type Command } from './support/process';

let command: Command;
let data: Awaited<ReturnType<typeof freshData>>;
let url: string;
let owner: TestAccount;
beforeAll(async () => {
  [command, data] = [bundleCommand(), await freshData()];
  ({ url } = await command.serve({ ...data.env, NODE_OPTIONS: '--max-old-space-size=128' }));
  owner = await signUpAt(url);
});
afterAll(async () => {
  command.remove();
  await data.remove();
});

const letters = (count: number) => 'ж'.repeat(count);
const path = (length: number) => 'M'.padEnd(length, '1');
const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
const [clientId, photoId, inspectionId] = times(3, () => randomUUID());
const signature = {
  inspectionId,
  slot: 1,
  name: 'Ada',
  svgPath: 'M0 0',
  signedAt: '2027-01-06T12:00:00.000Z',
};

/** A request whose body the test writes, or withholds. */
const begin = (route: string, headers: object = {}) =>
  request(url + route.split(' ')[1], {
    method: route.split(' ')[0],
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json', ...headers },
  }).on('error', () => {});

function clientOfLength(length: number) {
  const op = upsert('client', { name: 'A', note: '', reminderTo: 'self', extra: '' });
  return { ...op, payload: { ...op.payload, extra: letters(length - JSON.stringify(op.payload).length) } };
}

test.each<[string, number, (size: number) => object]>([
  ['tooLong', limits.textLength, (size) => upsert('client', { name: letters(size) })],
  ['tooBig', limits.recordLength, clientOfLength],
  ['signatureLimit', limits.signatureSlots, (slot) => upsert('signature', { ...signature, slot })],
  [
    'signatureTooLong',
    limits.signatureLength,
    (size) => upsert('signature', { ...signature, svgPath: path(size) }),
  ],
  [
    'cycle',
    limits.cycleMonths,
    (cycleMonths) => upsert('device', { clientId, name: 'A', lastReview: '2027-01-06', cycleMonths }),
  ],
  [
    'markerLimit',
    limits.markersPerPlan,
    (size) =>
      upsert('plan', {
        clientId,
        photoId,
        title: 'A',
        markers: times(size, (n) => ({ n: n + 1, x: 0, y: 0, note: '' })),
      }),
  ],
])('a record is refused as %s just past %i', async (reason, limit, make) => {
  const ops = [{ ...make(limit), id: 'at' }];
  expect((await owner.post('/sync/push', { ops })).body.rejected).toEqual([]);
  const { body } = await owner.post('/sync/push', { ops: [{ ...make(limit + 1), id: 'past' }] });
  expect(body.rejected).toEqual([{ id: 'past', reason: expect.stringContaining(reason) }]);
});

test.each<[string, number, number, (size: number) => Promise<{ status: number }>]>([
  [
    'ops in a push',
    limits.opsPerPush,
    413,
    (size) => owner.post('/sync/push', { ops: times(size, () => upsert('client', { name: 'A' })) }),
  ],
  [
    'bytes in a file',
    limits.attachmentMegabytes * MEGABYTE,
    413,
    (size) => owner.put(`/media/${size}`, Buffer.alloc(size)),
  ],
  ['signs in a key', 128, 400, (size) => owner.put(`/media/${'k'.repeat(size)}`, Buffer.from('x'))],
  ['letters in a name', limits.textLength, 400, (size) => owner.patch('/me', { name: letters(size) })],
  [
    'signs in a saved signature',
    limits.signatureLength,
    400,
    (size) => owner.patch('/me', { signature: path(size) }),
  ],
  [
    'letters in a password',
    limits.textLength,
    400,
    (size) => clientOf(url).post('/auth/signup', signUpForm({ password: letters(size) })),
  ],
  [
    'signs in an address',
    254,
    400,
    (size) => clientOf(url).post('/auth/reset', { email: '@example.com'.padStart(size, 'a') }),
  ],
])('%s: %i are taken, one more gets %i', async (_name, limit, status, send) => {
  expect([(await send(limit)).status, (await send(limit + 1)).status]).toEqual([200, status]);
});

test('the longest report becomes a Word file within the small heap', async () => {
  const report = sampleReport(times(limits.findingsPerInspection, () => sampleFinding()));
  const { bytes } = await owner.post('/export/docx', report);
  expect((await readDocx(bytes)).body.match(/"Heading2"/g)).toHaveLength(limits.findingsPerInspection);
});

test('a password needs eight characters', async () => {
  const signUp = async (size: number) =>
    (await clientOf(url).post('/auth/signup', signUpForm({ password: letters(size) }))).status;
  expect([await signUp(limits.passwordLength - 1), await signUp(limits.passwordLength)]).toEqual([400, 200]);
});

test.each([
  ['POST /auth/login', 128 * 1024],
  ['PATCH /me', MEGABYTE],
  ['POST /sync/push', 8 * MEGABYTE],
  ['POST /export/docx', 8 * MEGABYTE],
  ['PUT /media/large', limits.attachmentMegabytes * MEGABYTE],
])('%s reads %i bytes, and refuses more before any are sent', async (route, limit) => {
  const [atLimit] = await once(begin(route).end('{}'.padEnd(limit)), 'response');
  expect(atLimit.resume().statusCode).toBeLessThanOrEqual(400);

  const tooLarge = begin(route, { 'content-length': limit + 1 });
  tooLarge.flushHeaders();
  const [response] = await once(tooLarge, 'response');
  expect([response.statusCode, await json(response)]).toEqual([
    413,
    { code: 'tooLarge', message: expect.stringMatching(`${limit} bytes|${limit / MEGABYTE} MB`) },
  ]);
  tooLarge.destroy();
});

test('a file of undeclared length is refused once it passes the limit', async () => {
  const upload = begin('PUT /media/endless');
  upload.write(Buffer.alloc((limits.attachmentMegabytes + 20) * MEGABYTE));
  const [[response]] = await Promise.all([once(upload, 'response'), once(upload.end(), 'finish')]);
  expect(response.resume().statusCode).toBe(413);
  expect((await owner.get('/media/endless')).status).toBe(404);
});

test('devices that stall or vanish in mid-push hold up nobody', async () => {
  const stalled = times(10, () => begin('POST /sync/push'));
  for (const push of stalled) push.write('{"ops":');
  expect((await owner.get('/health')).status).toBe(200);
  for (const push of stalled.splice(5)) push.destroy();
  expect((await owner.get('/sync/pull')).status).toBe(200);

  const answers = await Promise.all(stalled.map((push) => once(push.end('[]}'), 'response')));
  expect(answers.map(([response]) => response.resume().statusCode)).toEqual(times(5, () => 200));
});
