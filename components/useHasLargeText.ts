import { createContext, use } from 'react';

export const LargeTextContext = createContext(false);

/** True when the system font is so large that side-by-side content must stack. */
export function useHasLargeText(): boolean {
  return use(LargeTextContext);
}
