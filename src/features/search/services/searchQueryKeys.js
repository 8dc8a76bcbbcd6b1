const SEARCH_KEY = ["search"];
export const SECTION_OPTIONS_KEY = [...SEARCH_KEY, "sections"];

export const buildResultListKey = (criteria) => [...SEARCH_KEY, "results", criteria];
