import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const OUTER_RADII = [45, 81, 117, 153];

/** The rings behind the balance and on card faces. Its parent clips it with `overflow: 'hidden'`. */
export function RipplePattern({ ink }: { ink: string }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      {OUTER_RADII.map((radius, ring) => (
        <View
          key={radius}
          style={[
            styles.ring,
            { top: -radius, right: -radius, width: 2 * radius, height: 2 * radius },
            { borderRadius: radius, borderColor: ink, opacity: 1 - ring * 0.24 },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  ring: { position: 'absolute', borderWidth: 18 },
});
