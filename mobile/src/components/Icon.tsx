import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColourName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof Feather.glyphMap | 'fingerprint';

export const ICON_FONT = Feather.font;

// Feather has no fingerprint, so this one is drawn on its 24-point grid.
const FINGERPRINT =
  'M5 6.5a9 9 0 0 1 14 0M3.5 15v-3q0-1 .3-2M20.2 10q.3 1 .3 2v2M7 19q.7-2 .7-4v-3a4.3 4.3 0 0 1 8.6 0v3q0 3.5-1.3 6M12 12v3q0 3.5-1.5 6.5M20.2 17.5l-.4 1.5';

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
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={FINGERPRINT} fill="none" stroke={paint} strokeWidth={1.8} strokeLinecap="round" />
    </Svg>
  );
}
