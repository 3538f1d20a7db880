import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { startTestServer } from './support';

test('with SMTP_URL, a reset mail reaches the mail server', async () => {
  const received: { user: unknown; to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) => done(null, { user: `${username} ${password}` }),
    async onData(stream, { user, envelope }, done) {
      received.push({ user, to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const server = await startTestServer({
    realMailer: true,
    env: {
      SMTP_URL: `smtp://app:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'Reports <reports@example.com>',
    },
  });

  const { user } = await server.signUp();
  const { body } = await server.stranger.post('/auth/reset', { email: user.email, language: 'en' });
  await server.stop();
  await new Promise((resolve) => smtp.close(resolve));

  expect(body).toEqual({ mailDelivered: true });
  expect(received).toEqual([
    {
      user: 'app p@ss',
      to: [user.email],
      source: expect.stringContaining('From: Reports <reports@example.com>'),
    },
  ]);
});
