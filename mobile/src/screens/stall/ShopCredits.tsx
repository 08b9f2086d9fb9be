import { formatClock } from '@money-transfer/core/common/wat-format';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { isFresh } from '@money-transfer/core/stall/announcements';
import type { ShopCredit } from '@money-transfer/core/stall/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

const whenAndWhence = ({ createdAt, senderBank }: ShopCredit): string =>
  [formatClock(createdAt), senderBank].filter(Boolean).join(' · ');

export function LostLine({ heardAt }: { heardAt: string | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.card, styles.lost]}>
      <Icon name="wifi-off" size={32} colour="onBrand" />
      <Text variant="heading" colour="onBrand" align="center">
        No connection
      </Text>
      <Text variant="button" colour="onBrand" align="center">
        Payments cannot be confirmed.{heardAt && ` Last checked at ${formatClock(heardAt)}.`}
      </Text>
    </View>
  );
}

function JustIn({ credit }: { credit: ShopCredit }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.justIn]}>
      <Text variant="label" colour="onHero">
        Just landed
      </Text>
      <Text variant="sign" colour="onHero" align="center">
        {formatNairaShort(credit.amountKobo)}
      </Text>
      <Text variant="title" colour="onHero" align="center">
        {`from ${credit.senderName}`}
      </Text>
      <Text colour="onHero" align="center">
        {whenAndWhence(credit)}
      </Text>
    </View>
  );
}

interface ShopCreditsProps {
  credits: ShopCredit[];
  heardAt: string;
  isLive: boolean;
}

/** Only a credit of the last minute is green, so the next customer cannot point to it. */
export function ShopCredits({ credits, heardAt, isLive }: ShopCreditsProps): ReactElement | null {
  const [newest] = credits;
  if (!newest) {
    return isLive ? (
      <EmptyState
        drawing="stall"
        title="Waiting for a payment"
        message="Each one is spoken and shown here as it lands."
      />
    ) : null;
  }
  const isJustIn = isLive && isFresh(newest, heardAt);
  const earlier = credits.slice(isJustIn ? 1 : 0);
  return (
    <>
      {isJustIn && <JustIn credit={newest} />}
      {earlier.length > 0 && (
        <Panel ruled>
          {earlier.map((credit) => (
            <ListRow
              key={credit.id}
              title={credit.senderName}
              subtitle={whenAndWhence(credit)}
              value={<Text variant="title">{formatNairaShort(credit.amountKobo)}</Text>}
            />
          ))}
        </Panel>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: { alignItems: 'center', padding: SPACE.lg, borderRadius: RADIUS.dialog },
  lost: { gap: SPACE.xs, backgroundColor: colours.negative },
  justIn: { backgroundColor: colours.moneyIn },
}));
