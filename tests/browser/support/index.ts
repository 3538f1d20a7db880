import { resolve } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startTestServer, type TestAccount, type TestServer } from '../../server/support';
import { storedOffline } from './signIn';

export { expect };
export * from './signIn';
export * from '../../support/push';

export const PHONE = { width: 390, height: 844 };

/** What the server does to API calls: answers them, never answers, or fails with a status. */
export type Fault = 'none' | 'timeout' | 401 | 500;

interface Fixtures {
  serverOptions: Parameters<typeof startTestServer>[0];
  /** A real server of this test's own, serving the production build. */
  server: TestServer & {
    setFault(fault: Fault, only?: RegExp): void;
    setReachable(reachable: boolean): void;
  };
  /** The owner of a new team. Open the app with `openAs(page, account, server.url + '/…')`. */
  account: TestAccount;
  /** `cut` needs `test.use({ serviceWorkers: 'allow' })`; the server then drops every connection too. */
  network: { cut(page: Page): Promise<void>; restore(page: Page): Promise<void> };
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    let fault: Fault = 'none';
    let faulty = /./;
    let reachable = true;
    const server = await startTestServer({
      webDir: resolve('dist/web'),
      embedded: true,
      ...serverOptions,
      prepare(app) {
        app.server.on('connection', (socket) => reachable || socket.destroy());
        app.addHook('onRequest', async (request, reply) => {
          if (fault === 'none' || !request.headers.authorization || !faulty.test(request.url)) return;
          if (fault === 'timeout') return void reply.hijack();
          return reply.code(fault).send({ message: 'Switched on by a test' });
        });
      },
    });
    await provide({
      ...server,
      setFault: (next, only = /./) => void ([fault, faulty] = [next, only]),
      setReachable(next) {
        reachable = next;
        if (!next) server.app.server.closeAllConnections();
      },
    });
    reachable = false;
    server.app.server.closeAllConnections();
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  account: async ({ server }, provide) => provide(await server.signUp({ name: 'Inspector', country: 'GB' })),

  network: ({ server }, provide) =>
    provide({
      async cut(page) {
        await storedOffline(page);
        server.setReachable(false);
        await page.context().setOffline(true);
      },
      async restore(page) {
        server.setReachable(true);
        await page.context().setOffline(false);
      },
    }),

  context: async ({ context }, provide) => {
    const crashes: string[] = [];
    context.on('weberror', (crash) => crashes.push(crash.error().stack ?? crash.error().message));
    await provide(context);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`),
  ).toEqual([]);
}
