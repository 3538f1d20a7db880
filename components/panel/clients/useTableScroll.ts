import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { PanelState } from '@/domain/panel/address';
import type { ClientSummary } from '@/domain/panel/summary';
import type { RowProps } from './columns';

/** Of a row whose name fits on one line. None is lower. */
const USUAL_HEIGHT = 57;

type Scrolling = Pick<FlatListProps<ClientSummary>, 'getItemLayout' | 'onLayout' | 'onScroll'> &
  Pick<RowProps, 'onMeasure'> & {
    ref: RefObject<FlatList<ClientSummary> | null>;
    /** Whether the row is out of sight when the list is at its top. */
    belowFold(index: number): boolean;
  };

/**
 * Tells the list where every row lies, drawn or not, so that its scroll bar spans all clients and a
 * bookmarked client can be brought into view. A new order starts at the top.
 */
export function useTableScroll(rows: readonly ClientSummary[], state: PanelState): Scrolling {
  const ref = useRef<FlatList<ClientSummary>>(null);
  const heights = useRef(new Map<string, number>());
  const known = useRef({ rows, tops: [0] });
  const view = useRef({ top: 0, height: 0 });

  const onMeasure = useCallback((id: string, height: number) => {
    // A covered screen reports no height.
    if (height === 0 || height === (heights.current.get(id) ?? USUAL_HEIGHT)) return;
    heights.current.set(id, height);
    known.current.tops = [0];
  }, []);

  function topOf(index: number): number {
    if (known.current.rows !== rows) known.current = { rows, tops: [0] };
    const { tops } = known.current;
    for (let at = tops.length - 1; at < index; at++) {
      tops.push(tops[at]! + (heights.current.get(rows[at]?.client.id ?? '') ?? USUAL_HEIGHT));
    }
    return tops[index]!;
  }

  function revealSelection(): void {
    const index = state.client ? rows.findIndex(({ client }) => client.id === state.client) : -1;
    const { top, height } = view.current;
    if (index < 0 || height === 0 || (topOf(index + 1) > top && topOf(index) < top + height)) return;
    ref.current?.scrollToOffset({ offset: topOf(index) - height / 3, animated: false });
  }

  const revealed = useRef(state.client);
  useEffect(() => {
    if (revealed.current !== state.client) revealSelection();
    revealed.current = state.client;
  });
  useEffect(() => {
    if (view.current.top > 0) ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [state.sort, state.q, state.attention]);

  return {
    ref,
    onMeasure,
    belowFold: (index) => index * USUAL_HEIGHT > view.current.height,
    getItemLayout: (_, index) => ({ index, offset: topOf(index), length: topOf(index + 1) - topOf(index) }),
    onScroll: ({ nativeEvent }) => void (view.current.top = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const appeared = view.current.height === 0;
      view.current.height = layout.height;
      if (appeared) revealSelection();
    },
  };
}
