import type { ProductRow } from '../../../shared/api';
import { getProductStatus } from '../../../shared/domain';

export type Section =
  | { kind: 'due'; dueDate: string }
  | { kind: 'overdue' | 'approved' | 'cancelled' };

export interface SectionHeaderItem {
  key: string;
  section: Section;
  /** Null while further pages may add rows to the section. */
  rowCount: number | null;
}

export type ListItem = SectionHeaderItem | ProductRow;

export function isSectionHeader(item: ListItem): item is SectionHeaderItem {
  return 'section' in item;
}

/** Product IDs are upper case, so they never equal a header's key. */
export function getItemKey(item: ListItem): string {
  return isSectionHeader(item) ? item.key : item.id;
}

function getSection(row: ProductRow, today: string): Section {
  const status = getProductStatus(row);
  if (status === 'approved' || status === 'cancelled') {
    return { kind: status };
  }
  return row.dueDate < today
    ? { kind: 'overdue' }
    : { kind: 'due', dueDate: row.dueDate };
}

/** Groups `rows` under section headers. Sections and rows keep the order in which they first appear. */
export function buildListItems(
  rows: readonly ProductRow[],
  { today, hasNextPage }: { today: string; hasNextPage: boolean },
): ListItem[] {
  const groups = new Map<string, { section: Section; rows: ProductRow[] }>();
  for (const row of rows) {
    const section = getSection(row, today);
    const key = section.kind === 'due' ? section.dueDate : section.kind;
    const group = groups.get(key);
    if (group) {
      group.rows.push(row);
    } else {
      groups.set(key, { section, rows: [row] });
    }
  }
  const items: ListItem[] = [];
  for (const [key, group] of groups) {
    const isPaged = key === 'approved' || key === 'cancelled';
    items.push({
      key: `section:${key}`,
      section: group.section,
      rowCount: isPaged && hasNextPage ? null : group.rows.length,
    });
    group.rows.forEach(row => items.push(row));
  }
  return items;
}
