/** Names the browser tab. Phones have none. */
export function useDocumentTitle(_title: string): void {}
