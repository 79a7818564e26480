import type { ReactElement } from 'react';

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...stackProps }: RowProps): ReactElement {
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
