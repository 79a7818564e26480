import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

export interface ScreenProps extends ScreenHeaderProps, ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
  /** False gives children the whole area under the header, without gutters. */
  isScrollable?: boolean;
}

export function Screen({
  title,
  actions,
  onBack,
  footer,
  floatingButton,
  onRefresh,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame footer={footer} floatingButton={floatingButton}>
      <ScreenHeader title={title} actions={actions} onBack={onBack} />
      {isScrollable ? <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent> : children}
    </ScreenFrame>
  );
}
