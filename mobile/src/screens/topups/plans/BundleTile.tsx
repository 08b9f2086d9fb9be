import {
  bonusLabel,
  bundleSize,
  describeBundle,
  formatValidity,
  pricePerGbKobo,
  RESTRICTION_LABELS,
  type Bundle,
} from '@money-transfer/core/top-ups/bundles';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/basics/Icon';
import { Tap } from '../../../components/basics/Tap';
import { Text } from '../../../components/basics/Text';
import { chosenLook, unchosenLook } from '../../../theme/choosable';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/useTheme';

export const TILE_MARGIN = SPACE.xs;

/** Longer words than "1.25 GB" take smaller letters. */
const LARGE_SIZE_LENGTH = 7;

interface BundleTileProps {
  bundle: Bundle;
  chosen: boolean;
  best: boolean;
  favourite: boolean;
  /** What the user last paid for it, if that was another price. */
  wasKobo?: number;
  onChoose: (id: string) => void;
}

export const BundleTile = memo(function BundleTile(props: BundleTileProps): ReactElement {
  const { bundle, chosen, best, favourite, wasKobo, onChoose } = props;
  const { validityHours, speedMbps, restrictions, bonuses = [] } = bundle;
  const styles = useStyles();
  const size = bundleSize(bundle);
  const price = formatNairaShort(bundle.priceKobo);
  const was = wasKobo !== undefined && `was ${formatNairaShort(wasKobo)}`;
  const perGbKobo = pricePerGbKobo(bundle);
  const perGb = perGbKobo !== undefined && `${formatNairaShort(perGbKobo)}/GB`;
  const terms = [
    speedMbps && `${speedMbps} Mbps`,
    ...bonuses.map(bonusLabel),
    validityHours && formatValidity(validityHours),
  ];
  const mark = best ? 'Best value' : restrictions.map((it) => RESTRICTION_LABELS[it]).join(', ');
  const spoken = [
    describeBundle(bundle),
    price,
    was,
    perGb,
    best && 'best value',
    favourite && 'favourite',
  ];
  const quiet = chosen ? 'text' : 'muted';

  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onChoose(bundle.id)}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <View style={styles.grow}>
        <Text
          variant={size.length > LARGE_SIZE_LENGTH ? 'button' : 'title'}
          weight={700}
          align="center"
          numberOfLines={3}
        >
          {favourite && <Icon name="star" size={13} colour="brand" />}
          {favourite && ' '}
          {size}
        </Text>
        <Text variant="caption" colour={quiet} align="center">
          {terms.filter(Boolean).join('\n')}
        </Text>
      </View>
      <Text weight={600} colour="brand" align="center">
        {price}
      </Text>
      {was && (
        <Text variant="caption" weight={600} align="center" style={styles.caution}>
          {was}
        </Text>
      )}
      <Text
        variant="caption"
        weight={mark ? 600 : 400}
        colour={quiet}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={[styles.band, mark !== '' && (best ? styles.best : styles.caution)]}
      >
        {mark || perGb}
      </Text>
    </Tap>
  );
});

const useStyles = themedStyles(({ colours, tones }) => ({
  tile: {
    flex: 1,
    margin: TILE_MARGIN,
    paddingTop: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    ...unchosenLook(colours),
  },
  chosen: chosenLook(colours),
  grow: { flexGrow: 1 },
  band: { minHeight: 20, paddingVertical: 2 },
  best: { color: tones.positive.ink, backgroundColor: tones.positive.fill },
  caution: { color: tones.waiting.ink, backgroundColor: tones.waiting.fill },
}));
