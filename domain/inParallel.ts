/** Visits the items in order, `atOnce` at a time. The first failure rejects, while the other lanes go on. */
export async function inParallel<T>(
  items: readonly T[],
  atOnce: number,
  visit: (item: T) => Promise<unknown>,
): Promise<void> {
  const queue = items.values();
  const lane = async (): Promise<void> => {
    for (const item of queue) await visit(item);
  };
  await Promise.all(Array.from({ length: atOnce }, lane));
}
