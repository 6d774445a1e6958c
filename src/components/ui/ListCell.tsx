import { createContext, useContext, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

export const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * The cell of a PagedList. A layout event can arrive after the list has shrunk, and FlashList then throws for
 * the index that no longer exists (Shopify/flash-list#2291), so such an event is dropped.
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}
