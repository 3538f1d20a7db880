import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Dataset } from '@/domain/dataset';
import { useOpenReplica } from './useReplica';

/** The team's records, under a new identity after each change. A covered screen catches up when it shows. */
export function useDataset(): Dataset {
  const replica = useOpenReplica();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        replica.subscribe(() => (navigation?.isFocused() ?? true) && changed()),
        navigation?.addListener('focus', changed),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [replica, navigation],
  );
  return useSyncExternalStore(subscribe, () => replica.data);
}
