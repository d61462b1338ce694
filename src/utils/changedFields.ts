/** The fields of `values` that differ from `baseValues`, compared as JSON. */
export function getChangedFields<Values extends Record<string, unknown>>(
  baseValues: Values,
  values: Values,
) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseValues[name]),
    ),
  ) as Partial<Values>;
}

export function hasChangedFields<Values extends Record<string, unknown>>(
  baseValues: Values,
  values: Values,
) {
  return Object.keys(getChangedFields(baseValues, values)).length > 0;
}
