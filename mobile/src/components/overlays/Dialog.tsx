import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { Appear } from '../platform/motion';
import { Layer } from './Layer';
import { DOUBLE_TAP_MS, ignoreSecondTap } from './TapShield';

interface Question {
  title: string;
  message?: string;
  cancelLabel?: string;
  /** Holds the answers back for a moment, since the second half of a double tap can land on one. */
  irreversible?: boolean;
}

interface Answer {
  label: string;
  danger?: boolean;
  variant?: 'secondary';
  busy?: boolean;
  testID?: string;
  onPress: () => void;
}

interface DialogProps extends Question {
  /** One sits beside Cancel; more are stacked above it. With none the dialog only informs. */
  actions: Answer[];
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, cancelLabel, irreversible = false, actions, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const [held, setHeld] = useState(irreversible);
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [held]);
  const paired = actions.length === 1;
  const size = paired ? 'flex-1 px-2' : '';
  const cancel = (
    <Button
      variant="secondary"
      label={cancelLabel ?? t(actions.length ? 'common.cancel' : 'common.close')}
      testID="dialog-cancel"
      onPress={onClose}
      className={size}
    />
  );
  return (
    <Layer label={title} onClose={onClose} placement="justify-center">
      <Appear motion="fade" style={{ maxHeight: '86%', marginHorizontal: 24 }}>
        <View className="shrink gap-5 rounded-card border border-line bg-card p-5">
          <ScrollView contentContainerClassName="gap-2">
            <Text bold size="title" role="heading" className="text-center">
              {title}
            </Text>
            {message ? (
              <Text tone="muted" className="text-center">
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          <View className={paired ? 'flex-row gap-2.5' : 'gap-2.5'}>
            {paired && cancel}
            {actions.map(({ danger, ...action }) => (
              <Button
                key={action.label}
                variant={danger ? 'destructive' : 'primary'}
                testID={paired ? 'dialog-confirm' : undefined}
                disabled={held}
                {...action}
                className={size}
              />
            ))}
            {!paired && cancel}
          </View>
        </View>
      </Appear>
    </Layer>
  );
}

const useAsked = create<{ dialog: DialogProps | null }>(() => ({ dialog: null }));

/** Backs out of the open question, if there is one. */
export const withdrawQuestion = (): void => useAsked.getState().dialog?.onClose();

/** Asks, and gives the chosen option's value, or null when the member backs out. */
export function choose<Value>({
  options,
  ...question
}: Question & { options: (Omit<Answer, 'onPress'> & { value: Value })[] }): Promise<Value | null> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (value: Value | null) => () => {
      ignoreSecondTap();
      useAsked.setState({ dialog: null });
      resolve(value);
    };
    const actions = options.map(({ value, ...option }) => ({ ...option, onPress: answer(value) }));
    useAsked.setState({ dialog: { ...question, actions, onClose: answer(null) } });
  });
}

export async function confirm(question: Question & { confirmLabel: string; danger?: boolean }): Promise<boolean> {
  const { confirmLabel, danger, ...asked } = question;
  return (await choose({ ...asked, options: [{ label: confirmLabel, danger, value: true }] })) ?? false;
}

export function DialogHost() {
  const dialog = useAsked((asked) => asked.dialog);
  return dialog && <Dialog {...dialog} />;
}
