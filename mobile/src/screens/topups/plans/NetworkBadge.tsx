import { NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Tap } from '../../../components/basics/Tap';
import { Text } from '../../../components/basics/Text';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { markOf } from '../../../theme/swatches';

interface NetworkBadgeProps {
  network: Network;
  onPress: () => void;
}

/** The network tiles, folded into the phone field. */
export function NetworkBadge({ network, onPress }: NetworkBadgeProps): ReactElement {
  const name = NETWORK_NAMES[network];
  const { fill, ink } = markOf(name);
  return (
    <Tap
      aria-label={`${name}. Change network`}
      onPress={onPress}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Text variant="caption" weight={700} maxFontSizeMultiplier={1} style={{ color: ink }}>
        {name}
      </Text>
      <Icon name="chevron-down" size={14} ink={ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: TOUCH_TARGET + SPACE.xs,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACE.md,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field - 2,
  },
});
