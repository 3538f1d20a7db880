/** What the keyboard can do to the panel. */
export interface KeyActions {
  search: () => void;
  /** An arrow has reached this client's row. */
  select: (clientId: string) => void;
  escape: (inSearch: boolean) => void;
}

export type Region = 'clients' | 'worklist' | 'detail';

/** Props that mark a list, within which the arrows move. */
export const keyRegion: Record<Region, object> = {
  clients: { dataSet: { region: 'clients' } },
  worklist: { dataSet: { region: 'worklist' } },
  detail: { dataSet: { region: 'detail' } },
};

/** Props that mark the control that stands for a list's row. */
export const keyRow = (id: string, index: number): object => ({ dataSet: { row: id, index } });

/** Props that mark the whole of a row, with its other controls. */
export const keyScope: object = { dataSet: { scope: true } };
