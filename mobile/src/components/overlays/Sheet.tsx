import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../base/Text';
import { IconButton } from '../controls/Button';
import { Appear } from '../platform/motion';
import { Layer } from './Layer';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned above the scrolling content, such as a search field. */
  top?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height whatever it holds, so that it does not jump while a list is filtered. */
  tall?: boolean;
  /** With false the content scrolls itself, and needs `tall`. */
  scroll?: boolean;
  testID?: string;
}

const PULL_TO_CLOSE = 40;

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children, top, footer, tall, scroll = true, testID }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const grabbedAt = useRef(0);
  return (
    <Layer label={title} onClose={onClose} placement="justify-end">
      <Appear motion="rise" style={tall ? { height: '88%' } : { maxHeight: '92%' }}>
        <View
          testID={testID}
          className="shrink grow rounded-t-sheet border border-b-0 border-line bg-card"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => void (grabbedAt.current = nativeEvent.pageY)}
            onResponderRelease={({ nativeEvent }) => nativeEvent.pageY - grabbedAt.current > PULL_TO_CLOSE && onClose()}
            className="pb-1 pl-5 pr-2 pt-2 web:touch-none"
          >
            <View className="mr-3 h-1 w-9 self-center rounded-full bg-muted opacity-40" />
            <View className="flex-row items-center gap-2">
              <Text bold size="title" role="heading" selectable={false} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" tone="muted" label={t('common.close')} testID="sheet-close" onPress={onClose} />
            </View>
          </View>
          {top && <View className="px-5 pb-2">{top}</View>}
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5">
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 px-5 pt-4">{footer}</View>}
        </View>
      </Appear>
    </Layer>
  );
}
