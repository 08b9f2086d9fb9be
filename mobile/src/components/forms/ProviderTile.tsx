import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { markOf } from '../../theme/swatches';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';
import { Drawing } from '../basics/Drawing';
import { Icon } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

interface ProviderTileProps {
  name: string;
  /** Given, the tile is one choice of several; left out, it is a button. */
  chosen?: boolean;
  onPress: () => unknown;
}

/** A network, biller or brand. Lay these out with `<Grid role="radiogroup">`. */
export function ProviderTile({ name, chosen, onPress }: ProviderTileProps): ReactElement {
  const styles = useStyles();
  const { cramped } = useRoom();
  const { fill, ink } = markOf(name);
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-label={name}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.ring, chosen && styles.chosen]}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        <Drawing name="fringe" tint={ink} style={styles.fringe} />
        <Text
          weight={700}
          align="center"
          maxFontSizeMultiplier={cramped ? 1.4 : 1}
          style={{ color: ink }}
        >
          {name}
        </Text>
      </View>
      {chosen && (
        <View style={styles.tick}>
          <Icon name="check" size={13} colour="onBrand" />
        </View>
      )}
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  ring: {
    flexGrow: 1,
    margin: -SPACE.xs,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.tile + SPACE.xs,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.brand },
  face: {
    flexGrow: 1,
    minHeight: 55,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
  },
  fringe: { position: 'absolute', bottom: 0, width: 240, height: 6, opacity: 0.3 },
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.brand,
  },
}));
