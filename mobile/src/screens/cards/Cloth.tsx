import type { CardColour } from '@money-transfer/core/cards/design';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/basics/Drawing';
import { useGlide } from '../../hooks/common/motion';
import { CARD_FACES, FROZEN_FACE } from '../../theme/card-faces';

/** How much of a cloth, which is square, is too bright for words to lie on. */
export const BRIGHT_SHARE = 0.4;

const FREEZING_MS = 600;

interface ClothProps {
  colour: CardColour;
  frozen?: boolean;
  /** The card's usual height. On a card that grows, the bright part gets no wider. */
  side: number;
  /** Leaves the bright part off, for a card whose words need its whole width. */
  quiet?: boolean;
}

/** The ground of a card, over which frost spreads when it is frozen. Its parent clips it. */
export function Cloth({ colour, frozen, side, quiet }: ClothProps): ReactElement {
  const frost = useGlide(frozen ? 1 : 0, FREEZING_MS);
  const [height, setHeight] = useState(side);
  const place = { marginRight: ((quiet ? 0 : side) - height) * BRIGHT_SHARE };
  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setHeight(Math.max(side, nativeEvent.layout.height))}
        style={[styles.layer, { backgroundColor: CARD_FACES[colour].fill }]}
      >
        <Drawing name={colour} size={height} style={place} />
      </View>
      <Animated.View style={[styles.layer, { backgroundColor: FROZEN_FACE.fill, opacity: frost }]}>
        <Drawing name="frozen" size={height} style={place} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
