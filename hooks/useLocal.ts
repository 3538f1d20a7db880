import { useReplica } from './useReplica';

/** A value that `setLocal` keeps on this device. */
export const useLocal = <T>(key: string): T | undefined => useReplica((replica) => replica.local<T>(key));
