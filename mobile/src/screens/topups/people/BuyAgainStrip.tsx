import type { TopUp } from '@money-transfer/core/top-ups/api';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { purchaseKey, purchaseOf, topUpLabel } from '@money-transfer/core/top-ups/rules';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Section } from '../../../components/layout/Section';
import { Tap } from '../../../components/basics/Tap';
import { Mark } from '../../../components/basics/Mark';
import { lineMark } from '../../../components/money/party';
import { Text } from '../../../components/basics/Text';
import { useBuyTopUp } from '../useBuyTopUp';
import { describeLine } from '../lists/useListCheckout';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useHabits, useKnownBundles } from '../../../hooks/topups/useTopUps';
import { GUTTER, RADIUS, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/useTheme';

const MAX_CARDS = 6;

function caption(topUp: TopUp): string {
  if (!topUp.bundle) return topUpLabel(topUp);
  return `${topUpLabel(topUp)} · ${topUp.bundle.active ? formatNairaShort(topUp.amountKobo) : 'withdrawn'}`;
}

/** The latest top-ups, each one tap from Confirm. Nothing shows until there has been one. */
export function BuyAgainStrip({ only }: { only?: 'airtime' | 'data' }): ReactElement | null {
  const styles = useStyles();
  const book = useSavedNumbers();
  const buy = useBuyTopUp();
  const offered = (useHabits().data?.recent ?? [])
    .filter((topUp) => !topUp.removed && (!only || purchaseOf(topUp).type === only))
    .map((topUp) => topUp.moved ?? topUp);
  const keys = offered.map((topUp) => purchaseKey(purchaseOf(topUp)));
  const recent = offered
    .filter((_, index) => keys.indexOf(keys[index] ?? '') === index)
    .slice(0, MAX_CARDS);
  if (recent.length === 0) return null;

  return (
    <Section title="Buy again">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {recent.map((topUp) => (
          <Tap
            key={purchaseKey(purchaseOf(topUp))}
            aria-label={`Buy again for ${book.labelOf(topUp.phone)}: ${describeLine(topUp)}`}
            onPress={() => buy(topUp)}
            style={styles.card}
          >
            <Mark {...lineMark(book, topUp, purchaseOf(topUp).type)} size={32} />
            <View style={styles.words}>
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.6}>
                {book.labelOf(topUp.phone)}
              </Text>
              <Text variant="caption" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.6}>
                {caption(topUp)}
              </Text>
            </View>
          </Tap>
        ))}
      </ScrollView>
    </Section>
  );
}

/** Home also fetches the catalogue, so that it can be browsed offline before Data was ever opened. */
export function HomeBuyAgain(): ReactElement {
  useKnownBundles();
  return <BuyAgainStrip />;
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { marginHorizontal: -GUTTER },
  cards: { gap: SPACE.sm, paddingHorizontal: GUTTER },
  card: {
    minHeight: 56,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  words: { flexShrink: 1, paddingVertical: SPACE.sm },
}));
