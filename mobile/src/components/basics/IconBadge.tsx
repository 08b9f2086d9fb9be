import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted patch, shaped like a `Mark`. */
export function IconBadge({ icon, tone = 'brand', size = 40 }: IconBadgeProps): ReactElement {
  const { fill, ink } = useTheme().tones[tone];
  const patch = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill };
  return (
    <View style={[patch, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} ink={ink} />
    </View>
  );
}
