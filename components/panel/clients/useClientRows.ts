import { useMemo, useState } from 'react';
import type { PanelState } from '@/domain/panel/address';
import { filterClients, keepPlaces, sortClients } from '@/domain/panel/clientList';
import type { ClientSummary } from '@/domain/panel/summary';

/** The rows to show. While a client is selected, only the user's own sorting and filtering moves them. */
export function useClientRows(
  summaries: readonly ClientSummary[],
  { sort, q, attention, client }: PanelState,
): readonly ClientSummary[] {
  const sorted = useMemo(() => sortClients(summaries, sort), [summaries, sort]);
  const matching = useMemo(() => filterClients(sorted, q, attention), [sorted, q, attention]);
  const arrangement = client && JSON.stringify([sort, q, attention]);
  const [held, setHeld] = useState({ arrangement, rows: matching });
  if (held.arrangement !== arrangement) setHeld({ arrangement, rows: matching });
  const places = arrangement && held.arrangement === arrangement ? held.rows : matching;
  return useMemo(
    () => (places === matching ? matching : keepPlaces(places, summaries, matching)),
    [places, summaries, matching],
  );
}
