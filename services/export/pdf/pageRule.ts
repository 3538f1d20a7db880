/** Android takes its margins from the page's own `@page` rule, so it needs nothing more. */
export const PAGE_RULE: string = '';
