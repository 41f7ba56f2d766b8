import { useNavigation } from '@react-navigation/native';
import { type Href, router, useGlobalSearchParams, useLocalSearchParams, usePathname } from 'expo-router';

import { type Destination, type ScreenName, type ScreenParams, type Target, targetOf } from './screens';
import { URLS } from './urls';

export { type Destination, HOME, type Target, targetOf } from './screens';

type Params<Name extends ScreenName> = NonNullable<ScreenParams[Name]>;

function hrefOf(...[name, params]: Target): Href {
  return { pathname: `/${URLS[name].replace(/:(\w+)/g, '[$1]')}`, params } as Href;
}

/** Opens a screen on top of this one, or changes to a tab. */
export function navigate(...target: Target): void {
  router.navigate(hrefOf(...target));
}

/** Opens a screen in place of this one. */
export function replace(...target: Target): void {
  router.replace(hrefOf(...target));
}

/** Closes screens until this one shows. */
export function backTo(...target: Target): void {
  router.dismissTo(hrefOf(...target));
}

/** With nothing behind this screen, it leads to the fallback, or else to the user's first screen. */
export function goBack(fallback?: Destination): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback ? hrefOf(...targetOf(fallback)) : '/');
}

/** For an address that comes from outside the screens, such as a notification's. */
export function openAddress(path: string): void {
  router.navigate(path as Href);
}

/** The parameters of the screen that this component is on. */
export function useParams<Name extends ScreenName>(): Params<Name> {
  return useLocalSearchParams() as Params<Name>;
}

/** Changes some parameters of the screen that this component is on. */
export function useSetParams<Name extends ScreenName>(): (change: Partial<Params<Name>>) => void {
  return useNavigation().setParams as (change: object) => void;
}

/** The call screen's parameters while it is in front. Works outside of any screen too. */
export function useOpenCall(): ScreenParams['Call'] | undefined {
  const params = useGlobalSearchParams();
  return usePathname().startsWith('/call/') ? (params as ScreenParams['Call']) : undefined;
}
