import { Modal } from 'react-native';

import type { PortalProps } from './portal';

export { Fragment as PortalHost } from 'react';

/** Modal traps the focus, and gives it back on closing. */
export function Portal({ label, onClose, children }: PortalProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
