import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Screen } from '@/components';
import { Heading } from '@/features/account';
import { reportCrash } from '@/services/crash/crash-reports';
import { forgetOpeningLink } from '@/services/device/links';
import { rememberTravel } from '@/stores/preferences';

function CrashPage({ onCarryOn }: { onCarryOn: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen testID="crash">
      <View className="grow justify-center gap-3 px-2 pb-16">
        <Heading icon="bandage-outline" title={t('settings.crash.title')} body={t('settings.crash.body')} />
        <Button label={t('settings.crash.carryOn')} onPress={onCarryOn} />
      </View>
    </Screen>
  );
}

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(thrown: unknown) {
    reportCrash(thrown);
  }

  /** Starts again from Home: the screen that crashed may well do so again. */
  private readonly carryOn = () => {
    forgetOpeningLink();
    rememberTravel(null);
    this.setState({ crashed: false });
  };

  override render() {
    return this.state.crashed ? <CrashPage onCarryOn={this.carryOn} /> : this.props.children;
  }
}
