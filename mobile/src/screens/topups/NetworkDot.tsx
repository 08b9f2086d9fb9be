import { NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { RADIUS } from '../../theme/metrics';
import { providerSwatch } from '../../theme/swatches';

/** A network's colour and initial. The words beside it name the network. */
export function NetworkDot({ network }: { network: Network }): ReactElement {
  const { fill, ink } = providerSwatch(network);
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor: fill }]}>
      <Text weight={700} maxFontSizeMultiplier={1} style={{ color: ink }}>
        {NETWORK_NAMES[network].charAt(0)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
