import { createTextMatcher, normalizeSearchText } from '../../domain';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export function filterOptions<Item extends Option<unknown>>(
  options: readonly Item[],
  query: string,
): Item[] {
  const matchesQuery = createTextMatcher(query);
  return options.filter(({ label, description = '' }) =>
    matchesQuery(normalizeSearchText(`${label} ${description}`)),
  );
}
