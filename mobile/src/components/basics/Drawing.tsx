import type { ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { DRAWINGS, type DrawingName } from '../../theme/drawings';

interface DrawingProps {
  name: DrawingName;
  /** The side of a square drawing. Any other takes its size from `style`, and covers it. */
  size?: number;
  /** Paints the whole drawing in one colour. */
  tint?: string;
  style?: StyleProp<ImageStyle>;
}

/** An ornament: the words beside it say all that it does. */
export function Drawing({ name, size, tint, style }: DrawingProps): ReactElement {
  return (
    <Image
      source={DRAWINGS[name]}
      tintColor={tint}
      aria-hidden
      fadeDuration={0}
      style={[!!size && { width: size, height: size }, style]}
    />
  );
}
