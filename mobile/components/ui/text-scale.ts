import { useWindowDimensions } from 'react-native';

import { useFontScale } from './font-scale';

/** The width that ordinary text needs beside an icon, for a long German word to stay whole. */
const ROOMY_WIDTH = 280;

/** The window's width, less in proportion as the reader has enlarged the text. */
export function useWidthForText(): number {
  return useWindowDimensions().width / useFontScale();
}

/** Large text on a narrow screen. Decoration then gives its room to the words. */
export function useIsCramped(): boolean {
  return useWidthForText() < ROOMY_WIDTH;
}
