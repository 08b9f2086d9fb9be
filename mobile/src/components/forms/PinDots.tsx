import { PIN_LENGTH } from '@money-transfer/core/money/limits';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { through, useReplay } from '../../hooks/common/motion';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

const SHAKE_MS = 500;

export function PinDots({ filled, wrong }: { filled: number; wrong: boolean }): ReactElement {
  const styles = useStyles();
  const shake = useReplay(wrong, SHAKE_MS);
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${filled} of ${PIN_LENGTH} digits entered`}
      style={[
        styles.dots,
        { transform: [{ translateX: wrong ? through(shake, 0, 0, -10, 10, -7, 5, 0) : 0 }] },
      ]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, wrong && styles.wrong, index < filled && styles.filled]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  dots: { flexDirection: 'row', gap: SPACE.lg },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
    borderColor: colours.muted,
  },
  wrong: { borderColor: colours.negative },
  filled: { borderColor: colours.brand, backgroundColor: colours.brand },
}));
