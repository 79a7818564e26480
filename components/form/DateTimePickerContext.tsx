import {
  createContext,
  createElement,
  use,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

/** A picker is open while it is mounted. Dates are 'YYYY-MM-DD' and times are 'HH:mm'. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps> | null>(null);

interface DateTimePickerProviderProps {
  picker: ComponentType<DateTimePickerProps>;
  children: ReactNode;
}

export function DateTimePickerProvider({
  picker,
  children,
}: DateTimePickerProviderProps): ReactElement {
  return <DateTimePickerContext value={picker}>{children}</DateTimePickerContext>;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const picker = use(DateTimePickerContext);
  if (!picker) throw new Error('DateTimePicker requires a DateTimePickerProvider ancestor');
  return createElement(picker, props);
}
