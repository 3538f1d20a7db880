import { open } from 'node:fs/promises';
import { MEDIA_KEY } from '@/domain/fields';
import { hashInKey } from '@/domain/report';
import type { Db } from '../database/tables';
import { withTeam } from '../database/withTeam';
import type { Routes } from '../deps';
import { Refusal } from '../errors';
import { MEDIA_BYTES, mediaFile, receive } from './files';

type ByKey = { Params: { key: string } };

/** Types that cannot carry a script. Everything else is served as plain bytes. */
const HARMLESS = /^image\/(jpeg|png|webp)$/;

const streamed = { config: { streams: true }, compress: false } as const;

const findMedia = (db: Db, teamId: string, key: string) =>
  db.selectFrom('media').selectAll().where('team_id', '=', teamId).where('key', '=', key).executeTakeFirst();

export const mediaRoutes: Routes = async (app, { db, clock, settings: { dataDir } }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.addHook<ByKey>('onRequest', async ({ params, headers }) => {
    if (!MEDIA_KEY.test(params.key)) {
      throw new Refusal(400, 'invalid', 'A key has up to 128 letters, digits, dots, dashes and underscores.');
    }
    if (!HARMLESS.test(headers['content-type'] ?? '')) headers['content-type'] = 'application/octet-stream';
  });

  app.put<ByKey>('/media/:key', streamed, async ({ account: { teamId }, params: { key }, headers, raw }) => {
    if (Number(headers['content-length']) > MEDIA_BYTES) throw new Refusal(413, 'tooLarge');
    await receive(dataDir, raw, async ({ sha256, moveTo }) => {
      if ((hashInKey(key) ?? sha256) !== sha256) {
        throw new Refusal(422, 'invalid', 'The bytes do not match the hash in the key.');
      }
      // Under the team's lock, the purge cannot remove the file between its arrival and its row's.
      await withTeam(db, teamId, async (trx) => {
        const stored = await findMedia(trx, teamId, key);
        if (stored && stored.sha256 !== sha256) {
          throw new Refusal(409, 'invalid', 'This key already holds different bytes.');
        }
        await moveTo(mediaFile(dataDir, teamId, sha256));
        const used = { used_at: clock().toISOString() };
        await trx
          .insertInto('media')
          .values({ team_id: teamId, key, sha256, content_type: headers['content-type']!, ...used })
          .onConflict((conflict) => conflict.columns(['team_id', 'key']).doUpdateSet(used))
          .execute();
      });
    }).catch((error: unknown) => {
      // The rest is discarded, or a sender that is still writing would never read the answer.
      raw.resume();
      throw raw.readableAborted ? new Refusal(400, 'invalid', 'The upload was cut off.') : error;
    });
    return { key };
  });

  app.get<ByKey>('/media/:key', streamed, async ({ account: { teamId }, params }, reply) => {
    const stored = await findMedia(db, teamId, params.key);
    const file =
      stored &&
      (await open(mediaFile(dataDir, teamId, stored.sha256)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      }));
    if (!file) throw new Refusal(404, 'notFound');
    return reply
      .headers({
        'content-type': stored.content_type,
        'content-length': (await file.stat()).size,
        'content-disposition': 'attachment',
        'content-security-policy': "default-src 'none'; sandbox",
      })
      .send(file.createReadStream());
  });
};
