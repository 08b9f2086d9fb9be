import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

export function Initials({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const { fill, ink } = useTheme().tones.brand;
  const letters = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Text
        variant={size > 56 ? 'heading' : 'label'}
        weight={600}
        maxFontSizeMultiplier={1}
        style={{ color: ink }}
      >
        {letters.join('').toUpperCase()}
      </Text>
    </View>
  );
}
