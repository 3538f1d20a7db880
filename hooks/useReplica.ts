import { useSyncExternalStore } from 'react';
import type { Replica } from '@/services/store/replica';
import { useWorkspace, workspace } from '@/services/store/workspace';

export const useOpenReplica = (): Replica => useWorkspace((open) => (open ?? workspace()).replica);

/** `select` must give the same value until what it reads has changed. */
export function useReplica<T>(select: (replica: Replica) => T): T {
  const replica = useOpenReplica();
  return useSyncExternalStore(replica.subscribe, () => select(replica));
}
