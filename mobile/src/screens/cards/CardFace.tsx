import type { VirtualCard } from '@money-transfer/core/cards/api';
import type { CardColour } from '@money-transfer/core/cards/design';
import { pendingKoboOf } from '@money-transfer/core/cards/rules';
import { HIDDEN_BALANCE } from '@money-transfer/core/money/hidden-balance';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../components/basics/Icon';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useIsBalanceHidden } from '../../hooks/home/useHiddenBalance';
import { CARD_FACES, FACE_PILL_FILL, FACE_RATIO } from '../../theme/card-faces';
import { fitted, GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { BRIGHT_SHARE, Cloth } from './Cloth';

interface CardFaceProps {
  name: string;
  colour: CardColour;
  /** Already in words, since it may be hidden. */
  amount: string;
  caption: string;
  status: { label: string; icon?: IconName };
  frozen?: boolean;
  last4?: string;
  brand?: string;
}

export function CardFace(props: CardFaceProps): ReactElement {
  const { name, colour, amount, caption, status, frozen, last4 = '••••', brand } = props;
  const { cramped } = useRoom();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const side = width / FACE_RATIO;
  const frame = {
    minHeight: side,
    paddingRight: SPACE.md + (cramped ? 0 : side * BRIGHT_SHARE),
    backgroundColor: CARD_FACES[colour].fill,
  };
  return (
    <View style={[styles.face, frame]}>
      <Cloth colour={colour} frozen={frozen} side={side} quiet={cramped} />
      <Stack row gap="sm" style={styles.ends}>
        <Stack row gap="xs" style={styles.pill}>
          {status.icon && <Icon name={status.icon} size={12} colour="onHero" />}
          <Text
            variant="caption"
            weight={500}
            colour="onHero"
            maxFontSizeMultiplier={1.5}
            style={styles.shrinking}
          >
            {status.label}
          </Text>
        </Stack>
        <Text variant="title" weight={700} colour="onHero" maxFontSizeMultiplier={1.2}>
          {brand?.toUpperCase()}
        </Text>
      </Stack>
      <View>
        <Text variant="heading" weight={600} colour="onHero" maxFontSizeMultiplier={1.2}>
          {amount}
        </Text>
        <Text variant="caption" colour="onHero" maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
      </View>
      <View>
        <Text variant="label" colour="onHero" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Text
          variant="button"
          weight={500}
          colour="onHero"
          maxFontSizeMultiplier={1.3}
          style={styles.digits}
        >
          •••• {last4}
        </Text>
      </View>
    </View>
  );
}

export function statusOf({
  status,
  closing,
  openUntil,
  debt,
  replacedBy,
}: VirtualCard): CardFaceProps['status'] {
  if (replacedBy) return { label: 'Replaced', icon: 'x-circle' };
  if (status === 'terminated') return { label: 'Terminated', icon: 'x-circle' };
  if (closing) return { label: 'Being terminated', icon: 'clock' };
  if (debt) return { label: 'Cannot spend', icon: 'alert-circle' };
  if (openUntil) return { label: 'Open for one payment', icon: 'unlock' };
  return status === 'frozen' ? { label: 'Frozen', icon: 'lock' } : { label: 'Active' };
}

export const balanceWords = ({ balance }: VirtualCard): string =>
  balance < 0 ? `Owes ${formatNaira(-balance)}` : formatNaira(balance);

export function IssuedFace({ card }: { card: VirtualCard }): ReactElement {
  const hidden = useIsBalanceHidden();
  const { balance, held } = card;
  const pendingKobo = pendingKoboOf(card);
  const facts = [
    balance >= 0 ? 'Available' : hidden ? 'Owed' : 'To pay off',
    held > 0 && !hidden && `${formatNaira(held)} on hold`,
    pendingKobo > 0 && `${formatNaira(pendingKobo)} on its way`,
  ];
  return (
    <CardFace
      {...card}
      amount={hidden ? HIDDEN_BALANCE : balanceWords(card)}
      caption={facts.filter(Boolean).join(' · ')}
      status={statusOf(card)}
      frozen={card.status !== 'active'}
    />
  );
}

const styles = StyleSheet.create({
  face: {
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: fitted(20),
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
  },
  ends: { justifyContent: 'space-between' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: FACE_PILL_FILL,
  },
  shrinking: { flexShrink: 1 },
  digits: { letterSpacing: 2 },
});
