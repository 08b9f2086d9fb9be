import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { chosenLook, unchosenLook } from '../../theme/choosable';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Grid } from '../layout/Grid';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

interface AmountChipsProps {
  amountsKobo: readonly number[];
  chosenKobo?: number;
  onChoose: (amountKobo: number) => void;
}

export function AmountChips({ amountsKobo, chosenKobo, onChoose }: AmountChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <Grid columns={3} crampedColumns={2}>
      {amountsKobo.map((amountKobo) => {
        const chosen = amountKobo === chosenKobo;
        return (
          <Tap
            key={amountKobo}
            accessibilityState={{ selected: chosen }}
            onPress={() => onChoose(amountKobo)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text
              variant="button"
              weight={500}
              colour={chosen ? 'brand' : 'text'}
              maxFontSizeMultiplier={1.6}
            >
              {formatNairaShort(amountKobo)}
            </Text>
          </Tap>
        );
      })}
    </Grid>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chip: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    ...unchosenLook(colours),
  },
  chosen: chosenLook(colours),
}));
