/** What signing in needs of the platform. */
export interface Host {
  /** False on a plain-HTTP address, where browsers withhold what the app needs to work offline. */
  supported: boolean;
  /** Whether the sign-in screen asks for the server's address. */
  asksForServer: boolean;
  defaultServer: string;
  readToken(): Promise<string | null>;
  writeToken(token: string | null): Promise<void>;
  /** Calls `listener` when another tab signs in or out. */
  watchToken(listener: () => void): void;
  /** Asks that stored work is never evicted. */
  keepData(): void;
}
