import type { User } from '@/domain/account';
import { useSession } from '@/services/account/session';
import { useWorkspace, workspace } from '@/services/store/workspace';
import { useSubscription } from '@/services/subscription';

export { useSession };

/** For screens behind the sign-in gate. */
export const useUser = (): User => useWorkspace((open) => (open ?? workspace()).user);

/** True while the subscription is expired. The store refuses edits then; screens use this to say so early. */
export const useReadOnly = (): boolean => useSubscription(({ status }) => status === 'expired');

/** False while the server only writes its mails to disk. */
export const useMailDelivered = (): boolean => useSession(({ account }) => account?.mailDelivered ?? true);
