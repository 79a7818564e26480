import type { AppNavigation } from './useAppNavigation';

/** Closes a screen after a request, unless the user has opened another one meanwhile. */
export function goBackIfFocused(navigation: AppNavigation): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
