import type { CardColour } from '@money-transfer/core/cards/design';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { FACE_RATIO } from '../../theme/card-faces';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Cloth } from './Cloth';
import { useCreationFeeKobo } from './funding';

const WIDTH = 170;

const FANNED: [CardColour, left: number, turn: string][] = [
  ['clay', 44, '14deg'],
  ['forest', 4, '2deg'],
  ['indigo', -40, '-10deg'],
];

export function NoCards(): ReactElement {
  const styles = useStyles();
  const feeKobo = useCreationFeeKobo();
  return (
    <Stack gap="xl">
      <View aria-hidden style={styles.fan}>
        {FANNED.map(([colour, translateX, rotate]) => (
          <View key={colour} style={[styles.card, { transform: [{ translateX }, { rotate }] }]}>
            <Cloth colour={colour} side={WIDTH / FACE_RATIO} />
            <View style={styles.chip} />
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
          title={`${formatNairaShort(feeKobo)}, once`}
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
    width: WIDTH,
    height: WIDTH / FACE_RATIO,
    justifyContent: 'center',
    padding: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
  },
  chip: { width: 28, height: 20, borderRadius: SPACE.xs, backgroundColor: colours.accent },
}));
