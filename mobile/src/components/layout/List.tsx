import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type RefObject, useContext, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const Layouts = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>({ current: null });

/** A cell's size can be reported after the list has shrunk, and FlashList throws for a row that it no longer has. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const list = useContext(Layouts);
  return <View {...view} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}

/** The app's virtualised list. */
export function List<Item>({ ref, ...props }: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }) {
  const own = useRef<FlashListRef<Item>>(null);
  return (
    <Layouts value={ref ?? own}>
      <FlashList {...props} ref={ref ?? own} CellRendererComponent={Cell} />
    </Layouts>
  );
}
