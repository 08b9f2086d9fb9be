import {
  bundleSize,
  describeBundle,
  formatValidity,
  pricePerGbKobo,
  RESTRICTION_LABELS,
  type Bundle,
} from '@money-transfer/core/top-ups/bundles';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { memo, type ReactElement } from 'react';
import { Icon } from '../../../components/basics/Icon';
import { Tap } from '../../../components/basics/Tap';
import { Text } from '../../../components/basics/Text';
import { chosenLook, unchosenLook } from '../../../theme/choosable';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/useTheme';

export const TILE_MARGIN = 5;

interface BundleTileProps {
  bundle: Bundle;
  chosen: boolean;
  best: boolean;
  favourite: boolean;
  onChoose: (id: string) => void;
}

export const BundleTile = memo(function BundleTile(props: BundleTileProps): ReactElement {
  const { bundle, chosen, best, favourite, onChoose } = props;
  const styles = useStyles();
  const price = formatNairaShort(bundle.priceKobo);
  const perGbKobo = pricePerGbKobo(bundle);
  const perGb = perGbKobo !== undefined && `${formatNairaShort(perGbKobo)}/GB`;
  const mark = best
    ? 'Best value'
    : bundle.restrictions.map((it) => RESTRICTION_LABELS[it]).join(', ');
  const spoken = [
    describeBundle(bundle),
    price,
    perGb,
    best && 'best value',
    favourite && 'favourite',
  ];

  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onChoose(bundle.id)}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <Text variant="title" weight={700} align="center" numberOfLines={2}>
        {favourite && <Icon name="star" size={13} colour="brand" />}
        {favourite && ' '}
        {bundleSize(bundle)}
      </Text>
      {!!bundle.validityHours && (
        <Text variant="caption" colour={chosen ? 'text' : 'muted'}>
          {formatValidity(bundle.validityHours)}
        </Text>
      )}
      <Text weight={600} colour="brand" style={styles.price}>
        {price}
      </Text>
      <Text variant="caption" colour={chosen ? 'text' : 'muted'}>
        {perGb}
      </Text>
      {mark !== '' && (
        <Text
          variant="caption"
          weight={600}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={best ? styles.best : styles.restricted}
        >
          {mark}
        </Text>
      )}
    </Tap>
  );
});

const useStyles = themedStyles(({ colours, tones }) => {
  const band = { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: 1 } as const;
  return {
    tile: {
      flex: 1,
      alignItems: 'center',
      margin: TILE_MARGIN,
      paddingTop: SPACE.md,
      paddingHorizontal: 2,
      paddingBottom: SPACE.xl,
      overflow: 'hidden',
      borderRadius: RADIUS.tile,
      ...unchosenLook(colours),
    },
    chosen: chosenLook(colours),
    price: { marginTop: SPACE.xs },
    best: { ...band, color: tones.positive.ink, backgroundColor: tones.positive.fill },
    restricted: { ...band, color: tones.waiting.ink, backgroundColor: tones.waiting.fill },
  };
});
