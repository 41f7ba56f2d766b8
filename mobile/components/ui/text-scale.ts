import { useWindowDimensions } from 'react-native';

import { useFontScale } from './font-scale';

/** The width that ordinary text needs beside an icon, for a long German word to stay whole. */
const ROOMY_WIDTH = 280;

/** Large text on a narrow screen. Decoration then gives its room to the words. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < ROOMY_WIDTH;
}
