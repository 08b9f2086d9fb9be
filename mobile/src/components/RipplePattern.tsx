import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const RADII = [36, 72, 108, 144];

/** The rings behind the balance and on card faces. Its parent clips it with `overflow: 'hidden'`. */
export function RipplePattern({ ink }: { ink: string }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        {RADII.map((radius, ring) => (
          <Circle
            key={radius}
            cx="100%"
            cy="0"
            r={radius}
            fill="none"
            stroke={ink}
            strokeWidth={18}
            strokeOpacity={1 - ring * 0.24}
          />
        ))}
      </Svg>
    </View>
  );
}
