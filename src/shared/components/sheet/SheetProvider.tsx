import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetStackContext } from './SheetContext';

interface Props {
  children: ReactNode;
}

/** Hosts the sheets, and hides the screens from screen readers while one is open. TalkBack ignores `aria-modal`. */
export default function SheetProvider({ children }: Props) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds(current => [...current, sheetId]);
    return () => setSheetIds(current => current.filter(id => id !== sheetId));
  }, []);
  const stack = useMemo(() => ({ sheetIds, pushSheet }), [sheetIds, pushSheet]);

  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        {/* A collapsable view would be added and removed natively, which remounts the screens' views. */}
        <View
          aria-hidden={sheetIds.length > 0}
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
