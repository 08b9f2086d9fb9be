import { CARD_COLOURS, type CardColour } from '@money-transfer/core/cards/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/basics/Icon';
import { Stack } from '../../components/layout/Stack';
import { Tap } from '../../components/basics/Tap';
import { CARD_FACES } from '../../theme/card-faces';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

interface ColourChoiceProps {
  value: CardColour;
  onChange: (colour: CardColour) => void;
}

export function ColourChoice({ value, onChange }: ColourChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack row gap="xs" role="radiogroup" aria-label="Card colour" style={styles.row}>
      {CARD_COLOURS.map((colour) => (
        <Tap
          key={colour}
          role="radio"
          aria-label={CARD_FACES[colour].name}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.ring, colour === value && styles.chosen]}
        >
          <View style={[styles.swatch, { backgroundColor: CARD_FACES[colour].pattern }]}>
            {colour === value && <Icon name="check" size={18} colour="onHero" />}
          </View>
        </Tap>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADIUS.round, borderColor: 'transparent' },
  chosen: { borderColor: colours.brand },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
}));
