import type { Params } from '@/domain/panel/address';

/** The router only ever replaces the entry of a screen whose parameters change, so it is given a copy. */
export function beginStep(): void {
  history.pushState(history.state, '');
}

/** Left to the router, such a step would build the whole app anew and lose the lists' scroll positions. */
export function followSteps(restore: (params: Params) => void): () => void {
  const follow = (event: PopStateEvent) => {
    if (location.pathname !== '/') return;
    event.stopImmediatePropagation();
    restore(Object.fromEntries(new URLSearchParams(location.search)));
  };
  addEventListener('popstate', follow, true);
  return () => removeEventListener('popstate', follow, true);
}
