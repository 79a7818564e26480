import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from './useRefresh';
import { useTheme } from './useTheme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  reload: () => Promise<unknown>;
}

/** Forwards controlProps because Android's ScrollView passes its content and style through them. */
export function PullToRefresh({ reload, ...controlProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh(reload);
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.text}
      progressBackgroundColor={colors.surface}
    />
  );
}
