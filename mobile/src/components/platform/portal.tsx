import { Overlay, OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useTopLayer } from '../overlays/layers';

export interface PortalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Not a native Modal: those cannot be stacked freely on iOS, and would sit above the lock screen. */
export function Portal({ label, onClose, children }: PortalProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <Overlay isOpen onRequestClose={onClose}>
      {children}
    </Overlay>
  );
}

export function PortalHost({ children }: { children: ReactNode }) {
  return (
    <OverlayProvider>
      <View className="flex-1" importantForAccessibility={useTopLayer() ? 'auto' : 'no-hide-descendants'}>
        {children}
      </View>
    </OverlayProvider>
  );
}
