import { PIN_LENGTH } from '@money-transfer/core/money/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

export function PinDots({ filled, wrong }: { filled: number; wrong: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${filled} of ${PIN_LENGTH} digits entered`}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, wrong && styles.wrong, index < filled && styles.filled]}
        />
      ))}
    </View>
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
