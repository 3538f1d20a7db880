/** A browser keeps nothing of a pick that a reload cuts short. */
export const InterruptedPhotos = (): null => null;
