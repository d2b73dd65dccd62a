import { Refusal } from '@family-ledger/core';
import { type ComponentProps, useEffect, useEffectEvent, useState } from 'react';

import { useFailureToast } from '@/components';

type Sheets = typeof import('./sheets');

/** On the web these sheets are a file of their own. Not `lazy`, which holds back even a loaded one for 300 ms. */
function useSheets(onClose: () => void): Sheets | undefined {
  const explain = useFailureToast();
  const [sheets, setSheets] = useState<Sheets>();
  const giveUp = useEffectEvent(() => {
    onClose();
    explain(new Refusal('offline'));
  });
  useEffect(() => void import('./sheets').then(setSheets, () => giveUp()), []);
  return sheets;
}

export function DevicesSheet(props: ComponentProps<Sheets['DevicesSheet']>) {
  const sheets = useSheets(props.onClose);
  return sheets && <sheets.DevicesSheet {...props} />;
}

export function InviteSheet(props: ComponentProps<Sheets['InviteSheet']>) {
  const sheets = useSheets(props.onClose);
  return sheets && <sheets.InviteSheet {...props} />;
}
