import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Text } from '@/components/ui/text';
import { useInstallation } from '@/lib/platform/installation';
import { isUnsent } from '@/lib/sync/item';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { installTipSeen } from '@/store/device';
import { selectToken } from '@/store/session';

/** Held back while anything waits to be sent, since the installed app may not get this browser's storage. */
export function InstallTip(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isInstalled, isSafari, install } = useInstallation();
  const isWanted = useAppSelector(({ device, sync }) => !device.hasSeenInstallTip && !sync.items.some(isUnsent));
  if (isInstalled || !isWanted) return null;
  return (
    <Card>
      <CardHeader icon="home" tone="info" title={t('installation.title')} subtitle={t('installation.why')} />
      {!install && <Text>{t(isSafari ? 'installation.inSafari' : 'installation.inMenu')}</Text>}
      <Actions>
        {install && <Button className="grow" label={t('installation.install')} onPress={install} />}
        <Button
          className="grow"
          kind="secondary"
          label={t('installation.hide')}
          onPress={() => dispatch(installTipSeen())}
        />
      </Actions>
    </Card>
  );
}

/** For entries that Safari holds and cannot send just now. */
export function WaitsInBrowserNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isInstalled, isSafari } = useInstallation();
  const isStuck = useAppSelector((state) =>
    state.sync.items.some(
      (item) => isUnsent(item) && (item.last_error || !state.connection.isOnline || !selectToken(state)),
    ),
  );
  if (isInstalled || !isSafari || !isStuck) return null;
  return (
    <Notice tone="warning" text={t('installation.waitsInBrowser')}>
      <ProgrammePhone />
    </Notice>
  );
}

/** For the first start of an app installed from Safari, which cannot see what the browser holds. */
export function LeftInBrowserNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isInstalled, isSafari } = useInstallation();
  return isInstalled && isSafari ? <Notice tone="info" text={t('installation.leftInBrowser')} /> : null;
}
