import type { FastifyPluginAsync } from 'fastify';
import type { Db } from './database/tables';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export type Clock = () => Date;

export interface Deps {
  db: Db;
  mailer: Mailer;
  clock: Clock;
  settings: Settings;
  /** The built web app. Without it only the API is served. */
  webDir?: string;
}

/** A resource's routes. Each needs a signed-in account unless its `config` says `public: true`. */
export type Routes = FastifyPluginAsync<Deps>;
