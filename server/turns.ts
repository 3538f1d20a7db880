import type { FastifyInstance } from 'fastify';

/** Requests that may hold a body or an answer in memory at one time. */
const AT_ONCE = 4;
/** After this long a request goes on without its turn, so that devices on a weak signal hold up nobody. */
const TURN_MILLISECONDS = 1000;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route passes its bytes on as they come, and needs no turn. */
    streams?: boolean;
  }
}

/**
 * Makes signed-in requests queue before their body is read. One thread serves them all, so none finishes
 * later for it, and hundreds of devices cost no more memory than a few.
 */
export function takeTurns(api: FastifyInstance): void {
  const waiting: (() => void)[] = [];
  let free = AT_ONCE;

  const passOn = (): void => {
    const next = waiting.shift();
    // SQLite answers without yielding, so a whole queue would otherwise run before any socket is served.
    if (next) setImmediate(next);
    else free++;
  };

  api.addHook('onRequest', async (request, reply) => {
    const { config } = request.routeOptions;
    if (config.public || config.streams) return;
    const answered = new Promise((resolve) => reply.raw.once('close', resolve));
    if (free > 0) free--;
    else await new Promise<void>((resolve) => waiting.push(resolve));

    let timer: NodeJS.Timeout;
    const overdue = new Promise((resolve) => (timer = setTimeout(resolve, TURN_MILLISECONDS)));
    void Promise.race([answered, overdue]).then(() => {
      clearTimeout(timer);
      passOn();
    });
  });
}
