import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { localUrl } from './address';
import { buildApp } from './app';
import { openDatabase } from './database/open';
import type { Deps } from './deps';
import { SetupError } from './errors';
import { createMailer } from './mail/mailer';
import type { Settings } from './settings';

/** How long requests in flight get to finish at shutdown. */
const GRACE_MILLISECONDS = 5_000;

export interface StartOptions extends Partial<Pick<Deps, 'clock' | 'mailer' | 'webDir'>> {
  /** False leaves periodic work to `app.background.runAll()`. */
  timers?: boolean;
  /** Called before the routes load, to add hooks. */
  prepare?: (app: FastifyInstance) => void;
}

export interface RunningServer extends Deps {
  app: FastifyInstance;
  url: string;
  stop(): Promise<void>;
}

export async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(join(dataDir, 'probe-')));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot write to the data folder ${dataDir} (${code}). Set DATA_DIR to another.`);
  }
}

function explain(error: NodeJS.ErrnoException, { host, port }: Settings): Error {
  if (error.code === 'EADDRINUSE') return new SetupError(`Port ${port} is in use. Set PORT to another.`);
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') return error;
  return new SetupError(`Cannot listen on ${host}, port ${port} (${error.code}). Check HOST and PORT.`);
}

/** Opens the data and listens. */
export async function startServer(settings: Settings, options: StartOptions = {}): Promise<RunningServer> {
  const { clock = () => new Date(), mailer = createMailer(settings), webDir, timers = true } = options;
  await prepareDataDir(settings.dataDir);
  const deps: Deps = { db: await openDatabase(settings), mailer, clock, settings, webDir };
  const app = buildApp(deps);
  options.prepare?.(app);

  async function stop(): Promise<void> {
    const idle = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MILLISECONDS);
    await app.close();
    clearInterval(idle);
    clearTimeout(deadline);
    await deps.db.destroy();
  }

  try {
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await stop();
    throw explain(error as NodeJS.ErrnoException, settings);
  }
  if (timers) app.background.start();
  return { ...deps, app, url: localUrl(app), stop };
}
