import { useWindowDimensions } from 'react-native';

/** How much the reader has enlarged text in the system's settings. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
