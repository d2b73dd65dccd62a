import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../base/Text';
import { FLOATING_CLEARANCE, IconButton } from '../controls/Button';
import { AboveKeyboard, FormScrollView } from '../platform/keyboard';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** With false the content fills the screen, without gutters: for a list that scrolls itself, or a fixed layout. */
  scroll?: boolean;
  /** What is being read stays in place when content above it grows. A browser does this by itself. */
  anchored?: boolean;
  testID?: string;
}

export function Screen({ header, children, footer, floating, scroll = true, anchored, testID }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = { paddingHorizontal: 16, paddingBottom: floating ? FLOATING_CLEARANCE : 16 };
  const body = (
    <>
      {header}
      <View className="flex-1">
        {scroll ? (
          <FormScrollView
            maintainVisibleContentPosition={anchored ? { minIndexForVisible: 0 } : undefined}
            tabIndex={0}
            contentContainerStyle={{ flexGrow: 1, gap: 10, ...padding }}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {floating && <View className="absolute bottom-3 right-4">{floating}</View>}
      </View>
      {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
    </>
  );
  return (
    <View
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }}
    >
      {footer && scroll ? <AboveKeyboard>{body}</AboveKeyboard> : body}
    </View>
  );
}

function BackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      testID="header-back"
      onPress={onPress ?? (() => navigation.goBack())}
      className="-ml-3 -mr-2"
    />
  );
}

interface HeaderProps {
  title?: string;
  /** True goes back one screen; a function does something else. */
  back?: boolean | (() => void);
  /** Before the title, or in its place. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, back, left, right }: HeaderProps) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-1">
      {back && <BackButton onPress={back === true ? undefined : back} />}
      <View className="flex-1 flex-row items-center gap-2">
        {left}
        {title !== undefined && (
          <Text bold size="title" role="heading" numberOfLines={2} className="shrink">
            {title}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
}
