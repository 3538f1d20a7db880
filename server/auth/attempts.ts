import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { cleanEmail } from '@/domain/fields';
import { Refusal } from '../errors';
import type { Settings } from '../settings';

const MINUTE = 60_000;

interface Limit {
  /** Counts an attempt, or refuses it with 429. */
  take(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  /** Uncounts an attempt that turned out to be honest. */
  giveBack(request: FastifyRequest): Promise<void>;
}

type Limits = Record<'signIn' | 'signUp' | 'inviteCode' | 'resetMail' | 'resetLink', Limit>;

/**
 * A whole office may share one address. So the tight limits are per account, successes are given back,
 * and an attempt that a tight limit refuses never reaches the address's wide one.
 */
export function attemptLimits(app: FastifyInstance, settings: Settings): Limits {
  const email = (request: FastifyRequest): string =>
    cleanEmail(String((request.body as { email: unknown }).email));
  const emailAtAddress = (request: FastifyRequest): string => `${request.ip} ${email(request)}`;

  /** Without a key, per address. */
  const rule = (max: number, minutes: number, keyGenerator?: typeof email) =>
    app.createRateLimit({ max, timeWindow: minutes * MINUTE, ...(keyGenerator && { keyGenerator }) });

  const limit = (...rules: ReturnType<typeof rule>[]): Limit => ({
    async take(request, reply) {
      for (const check of rules) {
        const state = await check(request);
        if (state.isAllowed || !state.isExceeded) continue;
        await check(request, { refund: true });
        void reply.header('retry-after', state.ttlInSeconds);
        throw new Refusal(429, 'tooManyAttempts');
      }
    },
    async giveBack(request) {
      for (const check of rules) await check(request, { refund: true });
    },
  });

  return {
    signIn: limit(rule(10, 15, emailAtAddress), rule(100, 60, email), rule(500, 15)),
    signUp: limit(rule(settings.signUpsPerHour, 60)),
    inviteCode: limit(rule(30, 15)),
    resetMail: limit(rule(5, 60, email), rule(200, 60)),
    resetLink: limit(rule(100, 15)),
  };
}
