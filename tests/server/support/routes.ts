import { startTestServer } from '.';

/** A server, and every route that Fastify has for it, such as `GET /team`. */
export async function startWithRoutes(options: Parameters<typeof startTestServer>[0] = {}) {
  const routes: string[] = [];
  const server = await startTestServer({
    ...options,
    prepare: (app) =>
      app.addHook(
        'onRoute',
        ({ method, url }) => void routes.push(...[method].flat().map((verb) => `${verb} ${url}`)),
      ),
  });
  return { server, routes };
}
