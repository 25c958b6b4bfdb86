export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** Lower case without accents, so that "tomas" matches "Tomás". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function filterOptions<Item extends Option<unknown>>(
  options: readonly Item[],
  query: string,
): Item[] {
  const terms = normalizeText(query).split(/\s+/);
  return options.filter(({ label, description = '' }) => {
    const text = normalizeText(`${label} ${description}`);
    return terms.every(term => text.includes(term));
  });
}
