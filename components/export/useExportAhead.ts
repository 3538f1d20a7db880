/** Phones have the export screen and its print engine built in, so there is nothing to load ahead. */
export function useExportAhead(_inspectionId: string): void {}
