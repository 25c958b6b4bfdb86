import { Children, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks';
import type { Spacing } from '../../theme';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import Row from './Row';

interface Props {
  columnCount?: number;
  gap?: Spacing;
  children: ReactNode;
}

/** Equal columns that fill each row. Large text halves `columnCount`, except in a pinned area. */
export default function Grid({ columnCount = 2, gap = 'sm', children }: Props) {
  const isPinned = useContext(MaxFontScaleContext) <= MAX_PINNED_FONT_SCALE;
  const visibleColumnCount =
    useIsLargeText() && !isPinned ? Math.ceil(columnCount / 2) : columnCount;
  // Slightly too wide for one more column, which leaves room for the gaps.
  const flexBasis = `${100 / (visibleColumnCount + 1) + 1}%` as const;
  return (
    <Row gap={gap} align="stretch" isWrapping>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
