import type { PropsWithChildren, ReactElement } from 'react';
import { DialogProvider } from '@/contexts/DialogContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';

/** Mounted once per sign-in, so that no dialog or Retry button outlives the user it was meant for. */
export function FeedbackProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <SnackbarProvider>
      <DialogProvider>{children}</DialogProvider>
    </SnackbarProvider>
  );
}
