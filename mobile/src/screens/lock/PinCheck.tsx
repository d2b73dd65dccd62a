import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { errorCode } from '@/hooks';
import { useFormat } from '@/i18n';
import { refusalFeedback } from '@/services/device/haptics';
import { TRIES_BEFORE_LOCKOUT, tryPin, useLock } from '@/stores/lock';
import { PinPad } from './PinPad';

/** Counts down to a moment, and stays at 0 after it. */
function useSecondsUntil(moment: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((moment - Date.now()) / 1000));
  const counting = seconds > 0;
  useEffect(() => {
    if (!counting) return;
    const timer = setInterval(tick, 250);
    return () => clearInterval(timer);
  }, [counting]);
  return seconds;
}

interface PinCheckProps {
  title: string;
  corner?: ReactNode;
  onPass: () => void;
}

/** Asks for the current PIN, and judges it on its last digit. */
export function PinCheck({ title, corner, onPass }: PinCheckProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useLock((lock) => lock.settings);
  const seconds = useSecondsUntil(settings?.lockedOutUntil ?? 0);
  const [pin, setPin] = useState('');
  const [fault, setFault] = useState<unknown>();
  const length = settings?.pin.length ?? 0;

  async function add(digit: string) {
    if (pin.length >= length) return;
    setPin(pin + digit);
    if (pin.length + 1 < length) return;
    setFault(undefined);
    if (await tryPin(pin + digit).catch(setFault)) return onPass();
    refusalFeedback();
    setPin('');
  }

  function problem(): string | undefined {
    if (!settings) return t('lock.unreadable');
    if (seconds > 0) return t('lock.lockedOut', { seconds });
    if (fault) return format.error(errorCode(fault));
    return settings.wrongTries > 0 ? t('lock.wrong', { count: TRIES_BEFORE_LOCKOUT - settings.wrongTries }) : undefined;
  }

  return (
    <PinPad
      title={title}
      error={problem()}
      places={length}
      filled={pin.length}
      disabled={seconds > 0 || !settings}
      corner={corner}
      onDigit={(digit) => void add(digit)}
      onErase={() => pin.length < length && setPin(pin.slice(0, -1))}
    />
  );
}
