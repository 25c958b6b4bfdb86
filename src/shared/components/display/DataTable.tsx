import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';
import Row from '../base/Row';
import Text from '../base/Text';

const MIN_COLUMN_WIDTH = 56;
/** The page margins and the card's padding, on both sides. */
const HORIZONTAL_INSET = 48;

export interface TableColumn<Item> {
  title: string;
  /** Relative width; the default is 1. */
  flex?: number;
  /** Right-aligned, with tabular figures. */
  isNumeric?: boolean;
  isBold?: boolean;
  /** A string gets the table's text style; an element is shown as it is. */
  renderCell(item: Item): ReactNode;
}

interface Props<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  isRowFlagged?(item: Item): boolean;
}

function getCellStyle<Item>({
  flex = 1,
  isNumeric,
}: TableColumn<Item>): ViewStyle {
  return { flex, alignItems: isNumeric ? 'flex-end' : 'flex-start' };
}

function renderTitle<Item>(column: TableColumn<Item>): ReactNode {
  return (
    <Text
      variant="caption"
      weight="medium"
      tone="secondary"
      align={column.isNumeric ? 'right' : 'left'}
    >
      {column.title}
    </Text>
  );
}

function renderCellContent<Item>(
  column: TableColumn<Item>,
  item: Item,
): ReactNode {
  const content = column.renderCell(item);
  if (typeof content !== 'string') {
    return content;
  }
  return (
    <Text
      variant={column.isBold ? 'label' : 'bodySmall'}
      isTabular={column.isNumeric}
      align={column.isNumeric ? 'right' : 'left'}
    >
      {content}
    </Text>
  );
}

/** Belongs inside a card. When the columns do not fit, each row lists its cells one below another. */
export default function DataTable<Item>({
  label,
  columns,
  rows,
  isRowFlagged,
}: Props<Item>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const totalFlex = columns.reduce((sum, { flex = 1 }) => sum + flex, 0);
  const isStacked =
    fontScale > 1 &&
    totalFlex * MIN_COLUMN_WIDTH * fontScale > width - HORIZONTAL_INSET;

  function renderCells(item: Item): ReactNode {
    return columns.map(column => (
      <View key={column.title} role="cell" style={getCellStyle(column)}>
        {renderCellContent(column, item)}
      </View>
    ));
  }

  // The first column names the row, so it needs no title.
  function renderStackedCells(item: Item): ReactNode {
    return columns.map((column, index) => (
      <Row key={column.title} role="cell" justify="space-between" isWrapping>
        {index > 0 && renderTitle(column)}
        <View style={styles.stackedValue}>
          {renderCellContent(
            { ...column, isBold: column.isBold || index === 0 },
            item,
          )}
        </View>
      </Row>
    ));
  }

  return (
    <View role="table" aria-label={label} style={styles.table}>
      {!isStacked && (
        <View role="row" style={styles.row}>
          {columns.map(column => (
            <View
              key={column.title}
              role="columnheader"
              style={getCellStyle(column)}
            >
              {renderTitle(column)}
            </View>
          ))}
        </View>
      )}
      {rows.map((item, index) => (
        <View
          key={index}
          role="row"
          accessible
          style={[
            styles.row,
            styles.bodyRow,
            (index > 0 || !isStacked) && styles.dividedRow,
            isStacked && styles.stackedRow,
            isRowFlagged?.(item) && styles.flaggedRow,
          ]}
        >
          {isStacked ? renderStackedCells(item) : renderCells(item)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  table: { marginHorizontal: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  bodyRow: {
    paddingVertical: spacing.sm,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  stackedValue: { maxWidth: '100%' },
  flaggedRow: {
    borderRadius: radius.tag,
    borderTopColor: colors.badges.overdue.background,
    backgroundColor: colors.badges.overdue.background,
  },
}));
