import type { Params } from '@/domain/panel/address';

const PANEL = '/';

/** The path of the history entry that the next step leaves. */
let from = '';

/** The router only ever replaces the entry of a screen whose parameters change, so it is given a copy. */
export function beginStep(): void {
  history.pushState(history.state, '');
  from = location.pathname;
}

/**
 * Left to the router, a step within the panel would build the whole app anew and lose the lists' scroll
 * positions. The step by which the router itself returns from another screen remains its own.
 */
export function followSteps(restore: (params: Params) => void): () => void {
  from = location.pathname;
  const follow = (event: PopStateEvent) => {
    const within = from === PANEL && location.pathname === PANEL;
    from = location.pathname;
    if (!within) return;
    event.stopImmediatePropagation();
    restore(Object.fromEntries(new URLSearchParams(location.search)));
  };
  addEventListener('popstate', follow, true);
  return () => removeEventListener('popstate', follow, true);
}
