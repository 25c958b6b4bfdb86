import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DataTable,
  Text,
  type TableColumn,
} from '../../../shared/components';

/** A report can have thousands of rows, so they are rendered a page at a time. */
const PAGE_ROW_COUNT = 25;

interface Props<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  note?: string;
}

export default function PreviewTable<Item>({
  label,
  columns,
  rows,
  note,
}: Props<Item>) {
  const { t } = useTranslation('reports');
  const [shownCount, setShownCount] = useState(PAGE_ROW_COUNT);
  return (
    <Card>
      <DataTable
        label={label}
        columns={columns}
        rows={rows.slice(0, shownCount)}
      />
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
      {rows.length > shownCount && (
        <>
          <Text variant="bodySmall" tone="secondary" align="center">
            {t('table.truncated', { shownCount, count: rows.length })}
          </Text>
          <Button
            variant="secondary"
            label={t('table.showMore')}
            onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
          />
        </>
      )}
    </Card>
  );
}
