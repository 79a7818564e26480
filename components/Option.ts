import type { IconName } from './Icon';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}
