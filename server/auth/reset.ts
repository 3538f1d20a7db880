import { isRightToLeft } from '@/config/languages';
import { instantAt } from '@/domain/dates';
import { markup } from '@/reports/html/markup';
import type { Deps } from '../deps';
import { Refusal } from '../errors';
import { translator } from '../translator';
import { hashPassword } from './passwords';
import { hashToken, newToken } from './sessions';

const LINK_LIFETIME = 60 * 60_000;

/** Does nothing for an address without an account. */
export async function sendResetLink(
  { db, clock, mailer }: Deps,
  { email, language }: { email: string; language: string },
  publicUrl: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('removed_at', 'is', null)
    .executeTakeFirst();
  if (!user) return;

  const token = newToken();
  const expiry = instantAt(clock().getTime() + LINK_LIFETIME);
  await db
    .insertInto('password_resets')
    .values({ token_hash: hashToken(token), user_id: user.id, expires_at: expiry })
    .execute();

  const t = translator(language);
  const link = `${publicUrl}/reset-password?token=${token}&lang=${language}`;
  const [subject, body, ignore] = [t('resetMail.subject'), t('resetMail.body'), t('resetMail.ignore')];
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  await mailer.send({
    to: email,
    subject: `${subject} – ${t('app.name')}`,
    headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
    text: `${body}\n\n${link}\n\n${ignore}\n`,
    // Mail programs drop the attributes of <html> and <body>.
    html: markup`<div lang="${language}" dir="${direction}" style="font-family:sans-serif;line-height:1.5">
<p>${body}</p>
<p><a href="${link}"><b>${subject}</b></a></p>
<p>${ignore}</p>
</div>`.source,
  });
}

/** Sets the password, and ends the account's sign-ins and its other links. */
export async function resetPassword(
  { db, clock }: Deps,
  { token, password }: { token: string; password: string },
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    const link = await trx
      .deleteFrom('password_resets')
      .where('token_hash', '=', hashToken(token))
      .where('expires_at', '>', clock().toISOString())
      .returning('user_id')
      .executeTakeFirst();
    if (!link) throw new Refusal(422, 'resetLink');
    await trx
      .updateTable('users')
      .set({ password_hash: passwordHash })
      .where('id', '=', link.user_id)
      .execute();
    await trx.deleteFrom('sessions').where('user_id', '=', link.user_id).execute();
    await trx.deleteFrom('password_resets').where('user_id', '=', link.user_id).execute();
  });
}
