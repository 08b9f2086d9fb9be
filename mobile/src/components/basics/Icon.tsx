import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import FINGERPRINT from '../../../assets/fingerprint.png';
import type { ColourName } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Feather.glyphMap | 'fingerprint';

export const ICON_FONT = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
  /** A colour from one of the theme's swatches, in place of `colour`. */
  ink?: string;
}

export function Icon({ name, size = 24, colour = 'text', ink }: IconProps): ReactElement {
  const { colours } = useTheme();
  const paint = ink ?? colours[colour];
  if (name !== 'fingerprint') return <Feather name={name} size={size} color={paint} aria-hidden />;
  // Feather has no fingerprint, so this one is drawn to match.
  return (
    <Image
      source={FINGERPRINT}
      tintColor={paint}
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
