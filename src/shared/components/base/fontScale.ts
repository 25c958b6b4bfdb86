import { createContext } from 'react';

export const MAX_FONT_SCALE = 2;
/** For headers, footers, banners and toasts: they do not scroll, so they must leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.4;

/** How far the text of a subtree follows the system text size. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
