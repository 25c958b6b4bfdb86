import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../theme';
import Text from '../base/Text';

const MIN_COLUMN_WIDTH = 56;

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

/** Belongs inside a card. It scrolls sideways when its columns do not fit. */
export default function DataTable<Item>({
  label,
  columns,
  rows,
  isRowFlagged,
}: Props<Item>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(0);
  const totalFlex = columns.reduce((sum, { flex = 1 }) => sum + flex, 0);
  const width = Math.max(
    viewportWidth,
    totalFlex * MIN_COLUMN_WIDTH * fontScale,
  );

  return (
    <ScrollView
      horizontal
      style={styles.viewport}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <View role="table" aria-label={label} style={{ width }}>
        <View role="row" style={styles.row}>
          {columns.map(column => (
            <View
              key={column.title}
              role="columnheader"
              style={getCellStyle(column)}
            >
              <Text
                variant="caption"
                weight="medium"
                tone="muted"
                align={column.isNumeric ? 'right' : 'left'}
              >
                {column.title}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((item, index) => (
          <View
            key={index}
            role="row"
            accessible
            style={[
              styles.row,
              styles.bodyRow,
              isRowFlagged?.(item) && styles.flaggedRow,
            ]}
          >
            {columns.map(column => (
              <View key={column.title} role="cell" style={getCellStyle(column)}>
                {renderCellContent(column, item)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  viewport: { flexGrow: 0, marginHorizontal: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  bodyRow: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  flaggedRow: {
    borderRadius: radius.tag,
    borderTopColor: colors.badges.overdue.background,
    backgroundColor: colors.badges.overdue.background,
  },
}));
