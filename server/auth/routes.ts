import { setTimeout as pause } from 'node:timers/promises';
import { newPasswordSchema, resetSchema, signInSchema, signUpSchema } from '@/domain/accountRules';
import { publicUrl } from '../address';
import type { Routes } from '../deps';
import { parse, Refusal } from '../errors';
import { teamWithCode } from '../team/teams';
import { signIn, signUp } from './accounts';
import { attemptLimits } from './attempts';
import { resetPassword, sendResetLink } from './reset';

const forStrangers = { config: { public: true }, bodyLimit: 128 * 1024 };

/** A reset request always takes this long, so that timing does not reveal who has an account. */
const RESET_MILLISECONDS = 300;

export const authRoutes: Routes = async (app, deps) => {
  const { db, mailer, settings } = deps;
  const attempts = attemptLimits(app, settings);

  app.post('/auth/signup', forStrangers, async (request, reply) => {
    const form = parse(signUpSchema, request.body);
    if (form.inviteCode) {
      await attempts.inviteCode.take(request, reply);
      if (!(await teamWithCode(db, form.inviteCode))) throw new Refusal(422, 'inviteCode');
      await attempts.inviteCode.giveBack(request);
    }
    await attempts.signUp.take(request, reply);
    return signUp(deps, form);
  });

  app.post('/auth/login', forStrangers, async (request, reply) => {
    const form = parse(signInSchema, request.body);
    await attempts.signIn.take(request, reply);
    const signedIn = await signIn(deps, form);
    await attempts.signIn.giveBack(request);
    return signedIn;
  });

  app.post('/auth/logout', async ({ account }) => {
    await db.deleteFrom('sessions').where('token_hash', '=', account.tokenHash).execute();
    return {};
  });

  app.post('/auth/reset', forStrangers, async (request, reply) => {
    const form = parse(resetSchema, request.body);
    await attempts.resetMail.take(request, reply);
    const answer = pause(RESET_MILLISECONDS, { mailDelivered: mailer.delivers });
    void app.background.once('Reset mail', async () => sendResetLink(deps, form, publicUrl(app, settings)));
    return answer;
  });

  app.post('/auth/reset/confirm', forStrangers, async (request, reply) => {
    const form = parse(newPasswordSchema, request.body);
    await attempts.resetLink.take(request, reply);
    await resetPassword(deps, form);
    await attempts.resetLink.giveBack(request);
    return {};
  });
};
