import type { Credit } from '@money-transfer/core/alerts/credits/api';
import { formatAgo } from '@money-transfer/core/common/wat-format';
import { formatNairaShort, sumKobo } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Pill } from '../../components/basics/Pill';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { Panel } from '../../components/layout/Panel';
import { SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import type { HandoverActions, Parts } from './useHandovers';

export const paymentLabel = (parts: Parts): string =>
  `${formatNairaShort(sumKobo(parts.map(({ amountKobo }) => amountKobo)))} from ${parts[0].senderName}`;

interface CreditRowsProps {
  credits: Credit[];
  now: string | number;
  actions: HandoverActions;
  /** The credits are the parts of one payment, so each row stands for them all. */
  areParts?: boolean;
}

export function CreditRows({ credits, now, actions, areParts }: CreditRowsProps): ReactElement {
  const { cramped } = useRoom();
  return (
    <Panel ruled>
      {credits.map((credit) => {
        const { id, amountKobo, senderName, senderBank, createdAt, handover } = credit;
        const parts: Parts = [credit, ...credits.filter((other) => areParts && other !== credit)];
        return (
          <View key={id} testID="credit-row" style={cramped ? styles.stacked : styles.row}>
            <Tap
              onPress={() => actions.open(parts)}
              style={[styles.words, !cramped && styles.fill]}
            >
              <Text variant="title" colour={handover ? 'muted' : 'positive'}>
                {formatNairaShort(amountKobo)}
              </Text>
              <Text variant="label">from {senderName}</Text>
              <Text variant="caption" colour="muted">
                {[senderBank, formatAgo(createdAt, now), handover?.note]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Tap>
            {handover ? (
              <Pill tone="neutral" label="Handed over" />
            ) : (
              <Button
                kind="secondary"
                compact
                label="Hand over"
                aria-label={`Hand over for ${paymentLabel([credit])}`}
                busy={actions.busyId === id}
                onPress={() => actions.handOver(parts)}
              />
            )}
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  stacked: { alignItems: 'flex-start', paddingBottom: SPACE.sm },
  words: { paddingVertical: SPACE.sm },
  fill: { flex: 1 },
});
