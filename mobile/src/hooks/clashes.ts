import { ascending, type Clash, planRestore } from '@family-ledger/core';
import { useMemo } from 'react';
import { useLedger } from './ledger';
import { useRowsById } from './tables';

/** The member's own edits that gave way to others, newest first. */
export function useClashes(): Clash[] {
  const { userId } = useLedger().owner;
  const all = useRowsById('clash');
  return useMemo(
    () =>
      [...all.values()]
        .filter(({ member_id }) => member_id === userId)
        .sort(ascending(({ updated_at }) => updated_at))
        .reverse(),
    [all, userId],
  );
}

/** Either way, the member is done with the clash on all their devices. */
export function useClashActions() {
  const { writer } = useLedger();
  const dismiss = (row: Clash) => writer.remove([{ entity: 'clash', row }]);
  return {
    dismiss,
    async restore(clash: Clash) {
      const undo = await writer.save([clash.lost], (_lost, current, version) => planRestore(clash, current, version));
      await dismiss(clash);
      return undo;
    },
  };
}
