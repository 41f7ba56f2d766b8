import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Every screen draws its own title band. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
