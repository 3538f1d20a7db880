/** Loads a package, or a file by its path from the project's root, in plain Node instead of on the phone. */
export const outside = (globalThis as any).outside as <T = any>(path: string) => T;
