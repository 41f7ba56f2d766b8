import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { Trouble } from '@/components/ui/trouble';
import { i18n } from '@/lib/i18n';

/** Offers another try in place of a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Trouble
        title={i18n.t('common.crashed')}
        hint={i18n.t('common.crashedHint')}
        action={i18n.t('common.retry')}
        onPress={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
