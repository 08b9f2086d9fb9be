import { describeBundle, type Bundle } from '@money-transfer/core/top-ups/bundles';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/basics/Icon';
import { failureNotice } from '../../../components/feedback/notices';
import { Stack } from '../../../components/layout/Stack';
import { Tap } from '../../../components/basics/Tap';
import { Text } from '../../../components/basics/Text';
import { useSavedChange } from '../../../hooks/topups/useTopUps';
import { setFavourite } from '../../../services/topups/top-ups';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/useTheme';

interface ChosenBundleProps {
  bundle: Bundle;
  favourite: boolean;
}

/** Keeps the choice in view when its tile has scrolled away. Tiles have no room for a star of their own. */
export function ChosenBundle({ bundle, favourite }: ChosenBundleProps): ReactElement {
  const styles = useStyles();
  const change = useSavedChange(setFavourite);
  const on =
    change.isPending && change.variables.id === bundle.id ? change.variables.on : favourite;
  return (
    <Stack row gap="sm" style={styles.bar}>
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {describeBundle(bundle)}
      </Text>
      <Text weight={700}>{formatNairaShort(bundle.priceKobo)}</Text>
      <Tap
        role="checkbox"
        aria-label="Favourite"
        aria-checked={on}
        disabled={change.isPending}
        onPress={() =>
          change.mutate({ id: bundle.id, on: !on }, { onError: failureNotice('Not changed') })
        }
        style={[styles.star, on && styles.starred]}
      >
        <Icon name="star" size={20} colour={on ? 'onBrand' : 'brand'} />
      </Tap>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { paddingLeft: SPACE.md, borderRadius: RADIUS.tile, backgroundColor: colours.tint },
  name: { flex: 1 },
  star: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  starred: { backgroundColor: colours.brand },
}));
