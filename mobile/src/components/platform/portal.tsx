import { Overlay, OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

export interface PortalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Sets how many portals are open at the nearest host. */
const OpenCount = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Not a native Modal: those cannot be stacked freely on iOS, and would sit above the lock screen. */
export function Portal({ label, onClose, children }: PortalProps) {
  const count = useContext(OpenCount);
  useEffect(() => void AccessibilityInfo.announceForAccessibility(label), [label]);
  useEffect(() => {
    count?.((open) => open + 1);
    return () => count?.((open) => open - 1);
  }, [count]);
  return (
    <Overlay isOpen onRequestClose={onClose}>
      {children}
    </Overlay>
  );
}

/** A screen reader does not reach what lies under this host's own portals. */
export function PortalHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState(0);
  return (
    <OpenCount value={setOpen}>
      <OverlayProvider>
        <View
          collapsable={false}
          className="flex-1"
          importantForAccessibility={open > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </OverlayProvider>
    </OpenCount>
  );
}
