/** The span of the bundled eclipse table. */
export const ECLIPSE_YEARS = { first: 2000, last: 2100 } as const;
