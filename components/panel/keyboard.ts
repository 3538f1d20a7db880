import type { KeyActions } from './keyMarks';

/** Listens for /, the arrows, Enter and Escape, and returns how to stop. Only browsers report these keys. */
export const listenForKeys =
  (_actions: KeyActions): (() => void) =>
  () => {};
