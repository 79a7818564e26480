import type { ReactElement } from 'react';

import { QueryList, type QueryListProps } from './QueryList';
import { Screen, type ScreenProps } from './Screen';

type ListScreenProps<Row> = QueryListProps<Row> &
  Pick<ScreenProps, 'title' | 'actions' | 'onBack' | 'footer' | 'floatingButton'>;

export function ListScreen<Row>({
  title,
  actions,
  onBack,
  footer,
  floatingButton,
  ...listProps
}: ListScreenProps<Row>): ReactElement {
  return (
    <Screen
      title={title}
      actions={actions}
      onBack={onBack}
      footer={footer}
      floatingButton={floatingButton}
      isScrollable={false}
    >
      <QueryList {...listProps} />
    </Screen>
  );
}
