import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

interface SheetStack {
  /** The presented sheets, from bottom to top. */
  sheetIds: readonly string[];
  /** Returns a function that removes the sheet from the stack. */
  pushSheet(sheetId: string): () => void;
}

export const SheetStackContext = createContext<SheetStack>({
  sheetIds: [],
  pushSheet: () => () => undefined,
});
