import {
  CommonActions,
  createNavigationContainerRef,
  type Route,
  StackActions,
  useLinkTo,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { createContext, useContext } from 'react';

import { BASE_PATH } from './base-path';
import { type Destination, type ScreenName, type ScreenParams, tabNavigatorOf, type Target, targetOf } from './screens';

export { type Destination, HOME, type Target, targetOf } from './screens';

type Params<Name extends ScreenName> = NonNullable<ScreenParams[Name]>;

export const navigationRef = createNavigationContainerRef<ScreenParams>();

/** The top of the stack. */
export const FrontRouteContext = createContext<Route<string> | undefined>(undefined);

/** Closes screens until this one shows. If it is not behind them, it takes the place of the one in front. */
export function backTo(...[name, params]: Target): void {
  const tabs = tabNavigatorOf(name);
  navigationRef.dispatch(tabs ? StackActions.popTo(tabs, { screen: name, params }) : StackActions.popTo(name, params));
}

function isInFront(...[name, params]: Target): boolean {
  const front = navigationRef.getCurrentRoute();
  const shown: Record<string, unknown> = front?.params ?? {};
  return front?.name === name && Object.entries(params ?? {}).every(([key, value]) => shown[key] === value);
}

/** Opens a screen on top of this one, or changes to a tab. A double tap opens it once. */
export function navigate(...target: Target): void {
  if (isInFront(...target)) return;
  const [name, params] = target;
  const tabs = tabNavigatorOf(name);
  navigationRef.dispatch(
    tabs ? CommonActions.navigate(tabs, { screen: name, params }, { pop: true }) : StackActions.push(name, params),
  );
}

/** Opens a screen in place of this one. */
export function replace(...target: Target): void {
  const [name, params] = target;
  if (tabNavigatorOf(name)) backTo(...target);
  else navigationRef.dispatch(StackActions.replace(name, params));
}

/** A screen opened by its address has nothing behind it, and leads to the fallback, or else to the stack's first screen. */
export function goBack(fallback?: Destination): void {
  const first = navigationRef.getRootState()?.routeNames[0];
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else if (fallback) backTo(...targetOf(fallback));
  else if (first) navigationRef.dispatch(StackActions.popTo(first));
}

/** For an address that comes from outside the screens, such as a notification's `/reminders`. */
export function useOpenAddress(): (path: string) => void {
  const linkTo = useLinkTo();
  return (path) => linkTo(BASE_PATH + path);
}

/** The parameters of the screen that this component is on. */
export function useParams<Name extends ScreenName>(): Params<Name> {
  return (useRoute().params ?? {}) as Params<Name>;
}

/** Changes some parameters of the screen that this component is on. */
export function useSetParams<Name extends ScreenName>(): (change: Partial<Params<Name>>) => void {
  return useNavigation().setParams as (change: object) => void;
}

/** The call screen's parameters while it is in front. Works beside the screens too. */
export function useOpenCall(): ScreenParams['Call'] | undefined {
  const front = useContext(FrontRouteContext);
  return front?.name === 'Call' ? (front.params as ScreenParams['Call']) : undefined;
}
