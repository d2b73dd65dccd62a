import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type RefObject, useContext, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { useDrawDistance } from './use-draw-distance';
import { useReadingOrder } from './use-reading-order';

const Layouts = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>({ current: null });

/** The rows in view are first drawn in batches, each with a layout of its own, and by default two at a time. */
const FIRST_PASSES = { initialDrawBatchSize: 8 };

/** A cell's size can be reported after the list has shrunk, and FlashList throws for a row that it no longer has. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const list = useContext(Layouts);
  const id = useReadingOrder(index);
  return <View {...view} id={id} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}

/** The app's virtualised list. */
export function List<Item>({ ref, ...props }: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }) {
  const own = useRef<FlashListRef<Item>>(null);
  const drawDistance = useDrawDistance(ref ?? own, props);
  return (
    <Layouts value={ref ?? own}>
      <FlashList
        {...props}
        {...drawDistance}
        overrideProps={FIRST_PASSES}
        ref={ref ?? own}
        CellRendererComponent={Cell}
      />
    </Layouts>
  );
}
