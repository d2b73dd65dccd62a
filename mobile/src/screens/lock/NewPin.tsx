import { isPin } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { refusalFeedback } from '@/services/device/haptics';
import { PinPad } from './PinPad';

const SHORTEST = 4;
const LONGEST = 6;

/** Asks for a PIN twice. If `onChosen` leaves it on screen, it starts again. */
export function NewPin({ onChosen }: { onChosen: (pin: string) => Promise<unknown> }) {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [pin, setPin] = useState('');
  const [mismatch, setMismatch] = useState(false);

  function ask(toRepeat: string | null) {
    setFirst(toRepeat);
    setPin('');
  }

  async function add(digit: string) {
    const typed = pin + digit;
    if (typed.length > (first?.length ?? LONGEST)) return;
    setPin(typed);
    setMismatch(false);
    if (typed.length !== first?.length) return;
    if (typed === first) await onChosen(typed);
    else refusalFeedback();
    setMismatch(typed !== first);
    ask(null);
  }

  const ready = first === null && isPin(pin);
  const next = () => ready && ask(pin);
  return (
    <>
      <PinPad
        title={t(first ? 'lock.repeatPin' : 'lock.newPin')}
        hint={first ? undefined : t('lock.newPinHint')}
        error={mismatch ? t('lock.mismatch') : undefined}
        places={first?.length ?? Math.max(SHORTEST, pin.length)}
        filled={pin.length}
        onDigit={(digit) => void add(digit)}
        onErase={() => setPin(pin.slice(0, -1))}
        onEnter={next}
      />
      <Button label={t('lock.next')} disabled={!ready} testID="pin-next" onPress={next} />
    </>
  );
}
