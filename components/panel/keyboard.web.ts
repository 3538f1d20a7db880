import type { KeyActions, Region } from './keyMarks';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Screens that lie under this one stay in the page, hidden. */
const find = (selector: string, within: ParentNode = document): HTMLElement | undefined =>
  [...within.querySelectorAll<HTMLElement>(selector)].find((element) => element.offsetParent);

const region = (name: Region): HTMLElement | undefined => find(`[data-region=${name}]`);
const selectedRow = (): HTMLElement | undefined => find('[data-row][aria-current=true]');
const rowAt = (list: HTMLElement, index: number): HTMLElement | undefined =>
  find(`[data-index="${index}"]`, list);

function reach(row: HTMLElement | undefined): void {
  row?.focus({ preventScroll: true });
  row?.scrollIntoView({ block: 'nearest' });
}

function step(target: HTMLElement, by: number, { select }: KeyActions): void {
  const list = target.closest<HTMLElement>('[data-region]') ?? region('clients') ?? region('worklist');
  if (!list) return;
  const inRow = target.closest('[role=row], [data-scope]')?.querySelector<HTMLElement>('[data-row]');
  const from = inRow ?? (target instanceof HTMLInputElement ? undefined : find('[aria-current=true]', list));
  const row = rowAt(list, from ? Number(from.dataset.index) + by : 0);
  reach(row);
  if (row?.dataset.row && list.dataset.region === 'clients') select(row.dataset.row);
}

export function listenForKeys(actions: KeyActions): () => void {
  function onKey(event: KeyboardEvent): void {
    const { key, target } = event;
    if (!(target instanceof HTMLElement) || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.isComposing || document.querySelector('[aria-modal=true]')) return;
    const inSearch = target.matches('input[enterkeyhint=search]');
    if (!inSearch && target.matches('input, textarea, select')) return;

    if (key === 'Escape') {
      const closed = inSearch ? undefined : selectedRow()?.dataset.row;
      actions.escape(inSearch);
      // The rows may change places once none is selected.
      if (closed) requestAnimationFrame(() => reach(find(`[data-row="${closed}"]`)));
    } else if (key === '/' && !inSearch) {
      event.preventDefault();
      actions.search();
    } else if (STEPS[key] || (key === 'Enter' && inSearch)) {
      event.preventDefault();
      step(target, STEPS[key] ?? 1, actions);
    } else if (key === 'Enter' && target === selectedRow()) {
      const detail = region('detail');
      if (!detail) return;
      event.preventDefault();
      event.stopPropagation();
      reach(rowAt(detail, 0) ?? find('button', detail));
    }
  }

  /** An item that is dealt with leaves its list; the focus then passes to the one that takes its place. */
  let last: { control: HTMLElement; list: HTMLElement; index: number } | undefined;
  function onFocus({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement) || target.closest('[aria-modal=true]')) return;
    const list = target.closest<HTMLElement>('[data-region]');
    const row = target.closest('[data-scope]')?.querySelector<HTMLElement>('[data-row]');
    last = list && row ? { control: target, list, index: Number(row.dataset.index) } : undefined;
    removals.disconnect();
    if (last) removals.observe(last.list, { childList: true, subtree: true });
  }
  const removals = new MutationObserver(() => {
    if (!last || last.control.isConnected || document.activeElement !== document.body) return;
    (rowAt(last.list, last.index) ?? rowAt(last.list, last.index - 1))?.focus({ preventScroll: true });
  });

  // Text inputs stop key events from bubbling.
  addEventListener('keydown', onKey, true);
  addEventListener('focusin', onFocus);
  return () => {
    removeEventListener('keydown', onKey, true);
    removeEventListener('focusin', onFocus);
    removals.disconnect();
  };
}
