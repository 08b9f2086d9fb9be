import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { through, useEntrance } from '../../hooks/common/motion';
import { SPACE } from '../../theme/metrics';
import { Drawing } from '../basics/Drawing';

export type SealKind = 'successful' | 'pending' | 'mixed' | 'failed';

const STAMP_MS = 700;
const SEAL_SIZE = 80;
const BURST_SIZE = 136;

function Stamped({ kind }: { kind: SealKind }): ReactElement {
  const progress = useEntrance(STAMP_MS);
  const moves = {
    successful: { scale: through(progress, 0.3, 0.7, 1, 1.16, 1) },
    pending: { rotate: through(progress, '-180deg', '0deg') },
    mixed: { scale: through(progress, 0.7, 1) },
    failed: { translateX: through(progress, 0, 0, 0, 0, -8, 8, -6, 4, 0) },
  };
  const bloom = [
    { scale: through(progress, 0.4, 0.5, 1) },
    { rotate: through(progress, '-45deg', '0deg') },
  ];
  return (
    <View style={styles.stage}>
      {kind === 'successful' && (
        <Animated.View style={[styles.burst, { opacity: progress, transform: bloom }]}>
          <Drawing name="burst" size={BURST_SIZE} />
        </Animated.View>
      )}
      <Animated.View style={{ opacity: through(progress, 0, 1, 1), transform: [moves[kind]] }}>
        <Drawing name={kind} size={SEAL_SIZE} />
      </Animated.View>
    </View>
  );
}

/** A verdict, stamped afresh whenever it changes. Only success blooms. */
export function Seal({ kind }: { kind: SealKind }): ReactElement {
  return <Stamped key={kind} kind={kind} />;
}

const styles = StyleSheet.create({
  stage: {
    width: BURST_SIZE,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
  },
  burst: { position: 'absolute' },
});
