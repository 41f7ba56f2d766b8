import '../global.css';

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { RootNavigator } from '@/components/shell/root-navigator';
import { Trouble } from '@/components/shell/trouble';
import { UiProviders } from '@/components/ui/providers';
import { i18n } from '@/lib/i18n';
import { store } from '@/store';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Trouble
      title={i18n.t('common.crashed')}
      hint={i18n.t('common.crashedHint')}
      action={i18n.t('common.retry')}
      onPress={retry}
    />
  );
}

export default function RootLayout(): ReactElement {
  return (
    <Provider store={store}>
      <UiProviders>
        <RootNavigator />
      </UiProviders>
    </Provider>
  );
}
