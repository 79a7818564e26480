import { createContext } from 'react';

/** The bottom padding with which scrolling content clears the tab bar and the floating button. */
export const ScrollPaddingContext = createContext(0);
