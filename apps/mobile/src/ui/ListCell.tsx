import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. FlashList throws when the layout event of a cell arrives after its row
 * has left the data (Shopify/flash-list#2291), so only a mounted cell reports one, and to its latest handler.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
