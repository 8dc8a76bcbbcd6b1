/** Returns the `options` of a chip group, tab bar or select field. */
export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** buildOptions for a table whose entries are objects with a `label`. */
export function buildDefinitionOptions(definitionsByValue) {
  return Object.entries(definitionsByValue).map(([value, { label }]) => ({ value, label }));
}

export function buildYearOptions(years) {
  return years.map((year) => ({ value: year, label: String(year) }));
}
