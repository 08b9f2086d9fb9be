import { useWindowDimensions, type TextStyle } from 'react-native';

/** How much larger than usual the user wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const enlargeable: (style: TextStyle, maxScale: number) => TextStyle = (style) => style;
