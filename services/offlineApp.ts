import { create } from 'zustand';

export interface OfflineApp {
  /** The app is stored on this device and starts without the server. */
  ready: boolean;
  /** Set while a newer version waits; it restarts the app in every tab. Stored work is kept. */
  update?: () => void;
}

/** A phone app is installed whole, and its store updates it. */
export const useOfflineApp = create<OfflineApp>(() => ({ ready: true }));
