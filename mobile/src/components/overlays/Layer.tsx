import { useContext, useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaletteScope, useColors } from '@/theme';
import { AboveKeyboard } from '../platform/keyboard';
import { Appear } from '../platform/motion';
import { Portal } from '../platform/portal';
import { Concealed, LayerId, useOpenLayer } from './layers';
import { TapShield } from './TapShield';
import { dismissConfirmation, ToastHost } from './Toast';

interface LayerProps {
  label: string;
  onClose: () => void;
  placement: 'justify-end' | 'justify-center';
  children: ReactNode;
}

function OpenLayer({ label, onClose, placement, children }: LayerProps) {
  const id = useId();
  useOpenLayer(id);
  useEffect(dismissConfirmation, []);
  return (
    <Portal label={label} onClose={onClose}>
      <LayerId value={id}>
        <PaletteScope palette={useColors()} accessibilityViewIsModal onAccessibilityEscape={onClose}>
          <Appear motion="fade" style={StyleSheet.absoluteFill}>
            <View className="flex-1 bg-scrim" onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          </Appear>
          <AboveKeyboard>
            <View pointerEvents="box-none" className={`w-full max-w-[480px] flex-1 self-center ${placement}`}>
              {children}
            </View>
          </AboveKeyboard>
          <ToastHost />
          <TapShield />
        </PaletteScope>
      </LayerId>
    </Portal>
  );
}

/** Dims the app and puts its children above it. Back, Escape and a tap outside call `onClose`. */
export function Layer(props: LayerProps) {
  return useContext(Concealed) ? null : <OpenLayer {...props} />;
}
