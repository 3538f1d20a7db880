import type { AnyRecord } from './records';

/** By code unit: for days, instants and ids. */
export const compareKeys = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Oldest first, with a fixed winner for ties. */
export const byStamp = (a: AnyRecord, b: AnyRecord): number =>
  compareKeys(a.updatedAt, b.updatedAt) || compareKeys(a.id, b.id);

/** The list with one member moved by `step` places, as far as it can go. */
export function moved<T extends { id: string }>(list: readonly T[], id: string, step: number): T[] {
  const from = list.findIndex((member) => member.id === id);
  const result = [...list];
  if (from >= 0) result.splice(Math.max(0, from + step), 0, ...result.splice(from, 1));
  return result;
}
