import type { CardColour } from '@money-transfer/core/cards/design';
import { CARD_CREATION_FEE_KOBO } from '@money-transfer/core/money/limits';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { RipplePattern } from '../../components/basics/RipplePattern';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { CARD_FACES, FACE_RATIO } from '../../theme/card-faces';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

const FANNED: [CardColour, string][] = [
  ['clay', '-16deg'],
  ['forest', '-6deg'],
  ['indigo', '6deg'],
];

export function NoCards(): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xl">
      <View aria-hidden style={styles.fan}>
        {FANNED.map(([colour, rotate]) => (
          <View
            key={colour}
            style={[
              styles.card,
              { backgroundColor: CARD_FACES[colour].fill, transform: [{ rotate }] },
            ]}
          >
            <RipplePattern ink={CARD_FACES[colour].pattern} />
            <View style={styles.chip} />
            <Text variant="caption" colour="onHero" maxFontSizeMultiplier={1}>
              •••• •••• •••• ••••
            </Text>
          </View>
        ))}
      </View>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" align="center">
          Create your first card
        </Text>
        <Text colour="muted" align="center">
          Pay online with a naira card that can spend only what you put on it.
        </Text>
      </Stack>
      <Panel ruled>
        <ListRow
          icon="tag"
          title={`${formatNairaShort(CARD_CREATION_FEE_KOBO)}, once`}
          subtitle="No monthly fee, and declines are free."
        />
        <ListRow
          icon="lock"
          title="You stay in control"
          subtitle="Freeze it, limit it or lock it to one shop."
        />
        <ListRow
          icon="repeat"
          title="No surprise renewals"
          subtitle="See each subscription before it is due."
        />
      </Panel>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  fan: { height: 160, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    width: 180,
    height: 180 / FACE_RATIO,
    justifyContent: 'flex-end',
    gap: SPACE.md,
    padding: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
  },
  chip: { width: 28, height: 20, borderRadius: SPACE.xs, backgroundColor: colours.accent },
}));
