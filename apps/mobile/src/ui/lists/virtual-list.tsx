import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A layout event can arrive after the cell's index has changed, so it goes to the current handler, if any. */
function Cell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/**
 * A FlashList whose data can get shorter. FlashList throws "index out of bounds" for an index past the
 * new end in a late layout event (Shopify/flash-list#2291) or in its recycle pool (#2440).
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList {...props} CellRendererComponent={Cell} maxItemsInRecyclePool={0} />;
}
