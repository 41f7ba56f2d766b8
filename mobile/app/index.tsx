import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { HOME } from '@/lib/navigation';
import { returnAddress } from '@/lib/session/return-address';
import { useAppSelector } from '@/store/hooks';
import { selectAccount, selectStage } from '@/store/selectors';

export default function Start(): ReactElement {
  const stage = useAppSelector(selectStage);
  const account = useAppSelector(selectAccount);
  if (!account || stage === 'signed-out' || stage === 'locked') return <Redirect href="/sign-in" />;
  return <Redirect href={stage === 'ready' ? (returnAddress(account) ?? HOME[account.role]) : `/${stage}`} />;
}
