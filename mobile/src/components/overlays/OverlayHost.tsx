import type { ReactNode } from 'react';

import { PortalHost } from '../platform/portal';
import { DialogHost } from './Dialog';
import { TapShield } from './TapShield';
import { ToastHost } from './Toast';

/** Where the sheets, dialogs and toasts of everything inside it appear. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <PortalHost>
      {children}
      <DialogHost />
      <ToastHost />
      <TapShield />
    </PortalHost>
  );
}
