import isEqual from 'lodash/isEqual';

/** Returns the fields of `values` that differ from `initialValues`, for the body of a PATCH. */
export function getChangedFields<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (!isEqual(values[name], initialValues[name])) {
      changes[name] = values[name];
    }
  }
  return changes;
}
