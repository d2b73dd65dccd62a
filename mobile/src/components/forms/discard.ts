import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { i18n } from '@/i18n';
import { confirm } from '../overlays/Dialog';
import { ignoreSecondTap } from '../overlays/TapShield';
import { dismissConfirmation } from '../overlays/Toast';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.discardTitle'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    danger: true,
  });

/** A sheet's `onClose` that asks first when something typed would be lost. */
export const closeUnlessEdited = (edited: boolean, close: () => void) => async (): Promise<void> => {
  if (!edited || (await confirmDiscard())) close();
};

/** Asks before an edited screen is left. The function it returns goes back, once, without asking: call it after saving. */
export function useDiscardGuard(edited: boolean): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  useEffect(dismissConfirmation, []);
  usePreventRemove(edited, ({ data }) => {
    void closeUnlessEdited(!finished.current, () => navigation.dispatch(data.action))();
  });
  return () => {
    if (finished.current) return;
    finished.current = true;
    ignoreSecondTap();
    navigation.goBack();
  };
}
