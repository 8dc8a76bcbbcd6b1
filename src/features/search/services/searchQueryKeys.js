export const buildResultListKey = (criteria) => ["search", "results", criteria];
