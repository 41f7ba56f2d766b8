import { useWindowDimensions } from 'react-native';

import { useIsDesk } from '@/components/ui/screen';
import { useIsCramped } from '@/components/ui/text-scale';

const LOW_HEIGHT = 500;

/** For text that must leave room for the picture at the largest text sizes. */
export const CAPPED = 1.3;

/** A phone held sideways, where the controls stand beside the picture. */
export function useIsLow(): boolean {
  const { width, height } = useWindowDimensions();
  return !useIsDesk() && height < LOW_HEIGHT && width > height;
}

/** Whether a message needs all the room that there is. */
export function useIsTight(): boolean {
  const isCramped = useIsCramped();
  return useIsLow() || isCramped;
}
