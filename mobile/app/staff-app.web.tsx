import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Trouble } from '@/components/shell/trouble';
import { Loading } from '@/components/ui/states';

/** Fetches the staff's screens, which patients never download. Not by `lazy`, which holds them back for 300 ms. */
export function StaffApp(): ReactElement {
  const { t } = useTranslation();
  const [bundle, setBundle] = useState<typeof import('./staff-bundle') | 'failed'>();
  useEffect(() => void import('./staff-bundle').then(setBundle, () => setBundle('failed')), []);

  // A reload, because a new release may have replaced the file that this page asks for.
  if (bundle === 'failed')
    return <Trouble title={t('common.couldNotLoad')} action={t('common.retry')} onPress={() => location.reload()} />;
  if (bundle) return <bundle.StaffApp />;
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <Loading />
    </View>
  );
}
