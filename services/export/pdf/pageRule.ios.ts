/** iOS takes its margins from the print job. Newer WebKit would take those of `@page` off the page again. */
export const PAGE_RULE: string = '@page { margin: auto; }';
