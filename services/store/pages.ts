import type { Row } from '@/domain/table';

const ROWS_PER_PAGE = 100;

/** The rows of a stored value, or undefined if it is damaged. */
export function parsePage(text: string): Row[] | undefined {
  try {
    const rows = JSON.parse(text) as Row[];
    return Array.isArray(rows) && rows.every((row) => typeof row.id === 'string') ? rows : undefined;
  } catch {
    return undefined;
  }
}

/** How one kind's rows are grouped into stored values, so that a save rewrites one small value. */
export class Pages {
  private readonly pages = new Map<number, Row[]>();
  private homes?: Map<string, number>;
  private readonly reserved = new Set<number>();

  rows(): Row[] {
    return ([] as Row[]).concat(...this.pages.values());
  }

  /** Keeps a damaged page's number from being written over. */
  reserve(number: number): void {
    this.reserved.add(number);
  }

  /** The new contents of the pages that the changes touch. Nothing changes until they are `set`. */
  stage(changes: ReadonlyMap<string, Row | null>): Map<number, Row[]> {
    const homes = this.homesOfRows();
    const staged = new Map<number, Row[]>();
    const added: Row[] = [];
    for (const [id, row] of changes) {
      const home = homes.get(id);
      if (home === undefined) {
        if (row) added.push(row);
      } else if (!staged.has(home)) {
        const rows = this.pages.get(home) ?? [];
        staged.set(
          home,
          rows.flatMap((held) => (changes.has(held.id) ? (changes.get(held.id) ?? []) : held)),
        );
      }
    }
    let next = 0;
    const fill = (number: number, rows: Row[]): void => {
      const room = ROWS_PER_PAGE - rows.length;
      if (room <= 0 || next >= added.length) return;
      staged.set(number, rows.concat(added.slice(next, next + room)));
      next += room;
    };
    for (const [number, rows] of this.pages) fill(number, staged.get(number) ?? rows);
    // Emptied pages are used again: on web each number keeps an entry, and the outbox empties with every sync.
    for (let number = 0; next < added.length; number++)
      if (!this.pages.has(number) && !this.reserved.has(number)) fill(number, []);
    return staged;
  }

  /** Takes the pages' new contents and gives the rows that they held before. */
  set(pages: ReadonlyMap<number, Row[]>): Row[] {
    const before = [...pages.keys()].flatMap((number) => this.pages.get(number) ?? []);
    for (const row of before) this.homes?.delete(row.id);
    for (const [number, rows] of pages) {
      if (this.homes) for (const row of rows) this.homes.set(row.id, number);
      if (rows.length > 0) this.pages.set(number, rows);
      else this.pages.delete(number);
    }
    return before;
  }

  private homesOfRows(): Map<string, number> {
    if (!this.homes) {
      this.homes = new Map();
      for (const [number, rows] of this.pages) for (const row of rows) this.homes.set(row.id, number);
    }
    return this.homes;
  }
}
