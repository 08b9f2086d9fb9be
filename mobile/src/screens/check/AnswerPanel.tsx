import { formatAgo } from '@money-transfer/core/common/wat-format';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Stack } from '../../components/layout/Stack';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Answer } from './answer';

const ICONS: Record<Answer['kind'], IconName> = {
  landed: 'check-circle',
  waiting: 'clock',
  caution: 'alert-triangle',
  refused: 'x-octagon',
};

const SHORT_TITLE_LENGTH = 10;

/** Only money that has landed is solid green, so the colour alone can be read at arm's length. */
export function AnswerPanel({
  answer,
  now = 0,
}: {
  answer: Answer;
  now?: string | number;
}): ReactElement {
  const { kind, title, message, credit, isWatching } = answer;
  const { colours, tones } = useTheme();
  const { fill, ink } = {
    landed: { fill: colours.moneyIn, ink: colours.onHero },
    waiting: tones.waiting,
    caution: tones.waiting,
    refused: tones.negative,
  }[kind];
  const words = { align: 'center', style: { color: ink } } as const;
  const isShort = title.length <= SHORT_TITLE_LENGTH;

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.panel, { backgroundColor: fill, borderColor: kind === 'landed' ? fill : ink }]}
    >
      <View style={isShort ? styles.headline : styles.stacked}>
        <Icon name={ICONS[kind]} size={isShort ? 32 : 28} ink={ink} />
        <Text testID="answer" variant={isShort ? 'balance' : 'heading'} weight={700} {...words}>
          {title}
        </Text>
      </View>
      {!!message && (
        <Text weight={500} {...words}>
          {message}
        </Text>
      )}
      {credit && (
        <View>
          <Text variant={kind === 'landed' ? 'balance' : 'heading'} weight={700} {...words}>
            {formatNairaShort(credit.amountKobo)}
          </Text>
          {/* Our word comes first, so that a name cannot pass for an amount or an answer. */}
          <Text variant="title" {...words}>
            from {credit.senderName}
          </Text>
          <Text {...words}>
            {[credit.senderBank, formatAgo(credit.createdAt, now)].filter(Boolean).join(' · ')}
          </Text>
          {!!credit.handover?.note && <Text {...words}>Note: {credit.handover.note}</Text>}
        </View>
      )}
      {isWatching && (
        <Stack row gap="sm" style={styles.watching}>
          <ActivityIndicator color={ink} size="small" aria-hidden />
          <Text variant="caption" style={[words.style, styles.shrink]}>
            Watching for a new payment
          </Text>
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, padding: SPACE.lg, borderWidth: 2, borderRadius: RADIUS.dialog },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  stacked: { alignItems: 'center', gap: SPACE.xs },
  watching: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
});
