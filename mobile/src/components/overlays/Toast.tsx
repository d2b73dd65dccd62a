import { useContext, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { FLOATING_SHADOW } from '@/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';
import { Appear } from '../platform/motion';
import { LayerId, useTopLayer } from './layers';

const LOOKS = {
  success: { wash: 'bg-good-wash', icon: 'checkmark-circle', tone: 'good' },
  warning: { wash: 'bg-near-wash', icon: 'cloud-offline', tone: 'nearText' },
  error: { wash: 'bg-danger-wash', icon: 'alert-circle', tone: 'danger' },
} as const;

/** Clears the tab bar and the floating button. */
const ABOVE_CONTROLS = 136;

interface ToastOptions {
  kind?: keyof typeof LOOKS;
  undo?: () => unknown;
  action?: { label: string; onPress: () => unknown };
}

const useToast = create<{ shown: (ToastOptions & { message: string }) | null }>(() => ({ shown: null }));
const useKeypads = create(() => ({ count: 0 }));

export const dismissToast = (): void => useToast.setState({ shown: null });

/** Once the member has moved on to another form or sheet, an Undo would seem to be about that one. */
export function dismissConfirmation(): void {
  if (useToast.getState().shown?.undo) dismissToast();
}

/** While a keypad is `shown` no toast lies over it, where a finger on its way to a key would press the toast's button. */
export function useClearOfToasts(shown: boolean): void {
  useLayoutEffect(() => {
    if (!shown) return;
    dismissConfirmation();
    useKeypads.setState(({ count }) => ({ count: count + 1 }));
    return () => useKeypads.setState(({ count }) => ({ count: count - 1 }));
  }, [shown]);
}

/** Replaces the toast on screen. Works outside React too. */
export function toast(message: string, options: ToastOptions = {}): void {
  useToast.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Changes the words of the toast that says `from`, if it is still on screen. */
export function rewordToast(from: string, to: string): void {
  const { shown } = useToast.getState();
  if (shown?.message === from) useToast.setState({ shown: { ...shown, message: to } });
}

/** Shows the toast over whichever layer is on top. Only its button takes taps, so it blocks nothing beneath. */
export function ToastHost() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const inLayer = useContext(LayerId) !== undefined;
  const shown = useToast((state) => state.shown);
  const onTop = useTopLayer();
  const overKeypad = useKeypads(({ count }) => count > 0);
  useEffect(() => {
    if (!shown || !onTop) return;
    const timer = setTimeout(dismissToast, shown.undo || shown.action || shown.kind ? 6000 : 2500);
    return () => clearTimeout(timer);
  }, [shown, onTop]);
  if (!shown || !onTop) return null;

  const { wash, icon, tone } = LOOKS[shown.kind ?? 'success'];
  const action = shown.undo ? { label: t('common.undo'), onPress: shown.undo } : shown.action;
  // A confirmation keeps off the totals that it has just changed. A failure keeps off the keyboard.
  const low = !shown.kind && !inLayer && !overKeypad;
  const place = low ? { bottom: bottom + ABOVE_CONTROLS } : { top: top + 56 };
  return (
    <View pointerEvents="box-none" testID="toast-place" className="absolute inset-x-0 items-center px-4" style={place}>
      <Appear
        key={`${low}/${shown.message}`}
        motion={low ? 'fade' : 'drop'}
        pointerEvents="box-none"
        style={{ maxWidth: '100%' }}
      >
        <View pointerEvents="box-none" role="status" testID="toast" className="max-w-[448px] flex-row items-center">
          <View
            pointerEvents="none"
            className="absolute inset-0 overflow-hidden rounded-tile border border-line bg-card"
            style={{ boxShadow: FLOATING_SHADOW }}
          >
            <View className={`flex-1 ${wash}`} />
          </View>
          <View pointerEvents="none" className="min-h-11 shrink flex-row items-center gap-2 py-2 pl-3 pr-4">
            <Icon name={icon} size={18} tone={tone} />
            <Text size="support" className="shrink">
              {shown.message}
            </Text>
          </View>
          {action && (
            <Touchable
              testID="toast-action"
              className="min-h-11 min-w-11 justify-center pl-1 pr-4"
              onPress={() => {
                dismissToast();
                void action.onPress();
              }}
            >
              <Text bold size="support" tone="accentText">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Appear>
    </View>
  );
}
