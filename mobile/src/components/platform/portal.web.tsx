import { Modal } from 'react-native';

import type { PortalProps } from './portal';
import { useCompositionEscape } from './use-composition-escape';

export { Fragment as PortalHost } from 'react';

/** Modal traps the focus, and gives it back on closing. */
export function Portal({ label, onClose, children }: PortalProps) {
  useCompositionEscape();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
