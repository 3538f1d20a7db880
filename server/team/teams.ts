import { randomInt, randomUUID } from 'node:crypto';
import { riskColors } from '@/config/theme';
import type { Team } from '@/domain/account';
import { instantAt } from '@/domain/dates';
import type { Change } from '@/domain/wire';
import type { Account } from '../auth/sessions';
import type { Db, TeamRow, UserRow } from '../database/tables';
import { storeChanges } from '../sync/store';
import { translator } from '../translator';

/** Without 0, 1, I, L and O, which are misread. */
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newInviteCode = (): string =>
  Array.from({ length: 8 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

export const teamFor = ({ role }: Account, row: TeamRow): Team => ({
  id: row.id,
  name: row.name,
  ownerId: row.owner_id,
  inviteCode: role === 'owner' ? row.invite_code : undefined,
  inviteCodeActive: row.invite_code_active === 1,
});

export async function teamWithCode(db: Db, code: string): Promise<string | undefined> {
  if (!/^[A-Z\d]{8}$/.test(code)) return undefined;
  const team = await db
    .selectFrom('teams')
    .select('id')
    .where('invite_code', '=', code)
    .where('invite_code_active', '=', 1)
    .executeTakeFirst();
  return team?.id;
}

/** Creates the owner's team, with three risk levels named in their language. */
export async function createTeam(trx: Db, owner: UserRow, now: Date): Promise<void> {
  const teamId = owner.team_id;
  await trx
    .insertInto('teams')
    .values({
      id: teamId,
      name: owner.name || owner.email,
      owner_id: owner.id,
      invite_code: newInviteCode(),
      invite_code_active: 1,
      cursor: instantAt(0),
      epoch: randomUUID(),
      created_at: now.toISOString(),
    })
    .execute();

  const t = translator(owner.language);
  const levels = (['low', 'medium', 'high'] as const).map((level, index): Change => {
    const id = randomUUID();
    const look = { label: t(`risk.${level}`), color: riskColors[level] };
    const payload = { id, ...look, rank: index + 1, updatedAt: now.toISOString() };
    return { entity: 'riskLevel', entityId: id, op: 'upsert', payload };
  });
  await storeChanges(trx, teamId, levels, now);
}
