import type { ReactElement } from 'react';

import { Checkbox } from './Checkbox';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'children' | 'accessibilityLabel'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({
  isChecked,
  onChange,
  isDisabled,
  accessibilityLabel,
  ...rowProps
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow {...rowProps} leading={<Checkbox isChecked={isChecked} />} />
    </Touchable>
  );
}
