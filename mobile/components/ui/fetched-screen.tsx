import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Loading } from './states';
import { Trouble } from './trouble';

/** A screen from one of the browser's later bundles. Not by `lazy`, which holds it back for 300 ms. */
export function fetchedScreen<Name extends string>(
  fetchBundle: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): ComponentType {
  return function FetchedScreen(): ReactElement {
    const { t } = useTranslation();
    const [bundle, setBundle] = useState<Record<Name, ComponentType> | 'failed'>();
    useEffect(() => void fetchBundle().then(setBundle, () => setBundle('failed')), []);

    // A reload, because a new release may have replaced the file that this page asks for.
    if (bundle === 'failed')
      return <Trouble title={t('common.couldNotLoad')} action={t('common.retry')} onPress={() => location.reload()} />;
    const Fetched: ComponentType | undefined = bundle?.[name];
    if (Fetched) return <Fetched />;
    return (
      <View role="main" className="flex-1 justify-center bg-page">
        <Loading />
      </View>
    );
  };
}
