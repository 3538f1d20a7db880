/** While `atStake`, a browser asks before its tab is reloaded or closed. Phones cannot ask. */
export function useUnloadQuestion(_atStake: boolean): void {}
