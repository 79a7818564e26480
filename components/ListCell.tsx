import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

type ListCellProps = ComponentProps<typeof View> & { index: number };

/**
 * FlashList's cell. A layout event can arrive after the list has become shorter than index, and
 * FlashList 2.3 then throws "index out of bounds, not enough layouts", so that event is dropped.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const list = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}
