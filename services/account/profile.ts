import type { Profile } from '@/domain/account';
import { isSame } from '@/domain/merge';
import { saveProfile } from '.';
import { getLocal, updateLocal } from '../store';
import { workspace } from '../store/workspace';
import { syncNow } from '../sync';
import { updateAccount } from './session';

const UNSENT = 'profile/unsent';

type Changes = Partial<Profile>;

/** Changes the user's profile on this device at once, also offline. */
export async function changeProfile(changes: Changes): Promise<void> {
  await updateLocal<Changes>(UNSENT, (unsent) => ({ ...unsent, ...changes }));
  await updateAccount({ user: { ...workspace().user, ...changes } });
  void syncNow();
}

/** Tells the server of the changes that it has not had yet. */
export async function sendProfile(): Promise<void> {
  const changes = getLocal<Changes>(UNSENT);
  if (!changes) return;
  await saveProfile(changes);
  await updateLocal<Changes>(UNSENT, (unsent) => (isSame(unsent, changes) ? undefined : unsent));
}
