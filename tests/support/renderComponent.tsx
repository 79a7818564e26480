import '@/config/i18n';

import { render, renderHook } from '@testing-library/react-native';

import { DateTimePickerProvider } from '@/components/form/DateTimePickerContext';
import { ThemeProvider } from '@/components/ThemeProvider';
import { DialogProvider } from '@/contexts/DialogContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';

import { TestDateTimePicker } from './TestDateTimePicker';

function DesignSystemProviders({ children }) {
  return (
    <ThemeProvider appearance="light">
      <DateTimePickerProvider picker={TestDateTimePicker}>
        <SnackbarProvider>
          <DialogProvider>{children}</DialogProvider>
        </SnackbarProvider>
      </DateTimePickerProvider>
    </ThemeProvider>
  );
}

/** Renders an element that needs the design system's providers and no service. */
export function renderComponent(element) {
  return render(element, { wrapper: DesignSystemProviders });
}

export function renderComponentHook(hook) {
  return renderHook(hook, { wrapper: DesignSystemProviders });
}
