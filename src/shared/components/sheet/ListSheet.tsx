import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { createStyles } from '../../theme';
import Column from '../base/Column';
import SheetFrame, { type SheetProps } from './SheetFrame';

interface Props<Item> extends SheetProps {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Scrolls with the list. */
  listHeader?: ReactNode;
  empty?: ReactElement;
}

/** A tall sheet with a virtualized list. Its height stays fixed while the list is filtered. */
export default function ListSheet<Item>({
  isOpen,
  items,
  getKey,
  renderItem,
  listHeader,
  empty,
  ...frameProps
}: Props<Item>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) {
    return null;
  }
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }: ListRenderItemInfo<Item>) => renderItem(item)}
        ListHeaderComponent={
          listHeader ? (
            <Column gap="md" style={styles.header}>
              {listHeader}
            </Column>
          ) : null
        }
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </SheetFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingBottom: spacing.xs },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
