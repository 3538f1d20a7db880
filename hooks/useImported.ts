import { useEffect, useState } from 'react';

const imported = new Map<unknown, unknown>();

/**
 * A module that the web app fetches on demand, to keep it out of the first screen's download. `load` has to
 * be the same function each time. `lazy` would do, but React holds back what it reveals for 300 ms.
 */
export function useImported<M>(load: () => Promise<M>): { module?: M; failure?: unknown } {
  const [module, setModule] = useState(imported.get(load) as M | undefined);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    load().then((arrived) => {
      imported.set(load, arrived);
      setModule(arrived);
    }, setFailure);
  }, [load]);
  return { module, failure };
}
