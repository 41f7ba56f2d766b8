import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { isFailure } from '@/lib/api/client';
import { errorText } from '@/lib/i18n';

import { Button } from './button';
import { Card } from './card';
import { type IconName, RoundIcon } from './icon';
import { Notice } from './notice';
import { Text } from './text';

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card className="items-center py-6">
      <RoundIcon name={icon} size={56} />
      <View className="max-w-full gap-1">
        <Text variant="strong" className="text-center">
          {title}
        </Text>
        {hint ? (
          <Text variant="small" colour="muted" className="text-center">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 p-10">
      <ActivityIndicator size={32} aria-label={t('common.loading')} />
      <Text aria-hidden variant="small" colour="muted" className="text-center">
        {t('common.loading')}
      </Text>
    </View>
  );
}

/** Any error of a request or a query, in the user's language. */
export function failureText(error: unknown): string | undefined {
  return error ? errorText(isFailure(error) ? error : { error: 'server_error' }) : undefined;
}

interface LoadedProps<Data> {
  /** An RTK Query result, or a source with the function that refreshes it. */
  query: { data?: Data; error?: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows the data once there is some, and until then that it is loading, or why it is not. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOffline = isFailure(error) && error.status === 0;
  // What the user may no longer see goes, even if it was loaded before.
  const isGone = isFailure(error) && [403, 404].includes(error.status) && error.error !== 'disclaimer_required';
  if (data !== undefined && !isGone) {
    return (
      <>
        {error && !isOffline ? <Notice tone="warning" text={`${failureText(error)} ${t('common.staleHint')}`} /> : null}
        {children(data)}
      </>
    );
  }
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      title={t(isOffline ? 'common.offline' : 'common.couldNotLoad')}
      hint={isOffline ? t('common.offlineHint') : failureText(error)}
    >
      <Button kind="secondary" icon="refresh-cw" label={t('common.retry')} onPress={() => refetch()} />
    </EmptyState>
  );
}
