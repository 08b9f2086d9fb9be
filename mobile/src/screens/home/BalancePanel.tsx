import { HIDDEN_BALANCE } from '@money-transfer/core/money/hidden-balance';
import { formatNaira } from '@money-transfer/core/money/naira';
import { identityNames } from '@money-transfer/core/people/identity';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { CachedNote } from '../../components/feedback/CachedNote';
import { CopyButton } from '../../components/basics/CopyButton';
import { Icon } from '../../components/basics/Icon';
import { IconButton } from '../../components/basics/IconButton';
import { Drawing } from '../../components/basics/Drawing';
import { Hem } from '../../components/basics/Hem';
import { Stack } from '../../components/layout/Stack';
import { Tap } from '../../components/basics/Tap';
import { Text } from '../../components/basics/Text';
import { through, useReplay } from '../../hooks/common/motion';
import { useOverview } from '../../hooks/home/useOverview';
import { goTo } from '../../navigation/routes';
import { useAppearanceStore } from '../../theme/appearance';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

const SWELL_MS = 600;
const SHORT_BALANCE_LENGTH = 10;
const LONG_BALANCE_LENGTH = 14;

export function BalancePanel(): ReactElement {
  const styles = useStyles();
  const overview = useOverview();
  const { balanceHidden, toggleBalance } = useAppearanceStore();
  const wallet = overview.data?.wallet;
  // An unknown balance is a dash: ₦0.00 would be a claim.
  const figure = wallet ? formatNaira(wallet.balanceKobo) : '—';
  const shown = balanceHidden ? HIDDEN_BALANCE : figure;
  const isLong = shown.length > LONG_BALANCE_LENGTH;
  const change = useReplay(wallet?.balanceKobo, SWELL_MS);

  return (
    <View style={styles.panel}>
      <View style={styles.hero}>
        <Drawing name="balance" style={styles.cloth} />
        <View style={styles.caption}>
          <Text colour="onHeroMuted" maxFontSizeMultiplier={1.6}>
            Wallet balance
          </Text>
          <IconButton
            icon={balanceHidden ? 'eye' : 'eye-off'}
            label={balanceHidden ? 'Show balance' : 'Hide balance'}
            size={16}
            colour="onHeroMuted"
            onPress={toggleBalance}
          />
        </View>
        <Animated.View
          style={[styles.figure, { transform: [{ scale: through(change, 1, 1.06, 1.1, 1) }] }]}
        >
          <Text
            testID="balance"
            variant={isLong ? 'amount' : 'balance'}
            maxFontSizeMultiplier={shown.length > SHORT_BALANCE_LENGTH ? 1 : 1.4}
            weight={600}
            colour="onHero"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {shown}
          </Text>
        </Animated.View>
        <CachedNote query={overview} colour="onHeroMuted" align="center" />
        <View style={styles.actions}>
          <Tap aria-label="Fund wallet" onPress={() => goTo('FundWallet')} style={styles.fund}>
            <Icon name="plus" size={16} colour="hero" />
            <Text weight={600} colour="hero" maxFontSizeMultiplier={1.5}>
              Fund wallet
            </Text>
          </Tap>
          <Tap onPress={() => goTo('AlertCheck')} style={[styles.fund, styles.check]}>
            <Text weight={600} colour="onHero" maxFontSizeMultiplier={1.5}>
              Has it landed?
            </Text>
          </Tap>
        </View>
      </View>
      <Hem />
      {wallet && (
        <Stack row gap="sm" style={styles.account}>
          <Text variant="caption" colour="muted" maxFontSizeMultiplier={1.4} style={styles.bank}>
            {wallet.identityRequest
              ? `Tap Fund wallet to give the bank your ${identityNames(wallet.identityRequest.kinds)}.`
              : (wallet.virtualBankName ?? 'Preparing your account number…')}
          </Text>
          {wallet.virtualAccountNumber && (
            <View style={styles.number}>
              <Text testID="account-number" variant="button" maxFontSizeMultiplier={1.3}>
                {wallet.virtualAccountNumber}
              </Text>
              <CopyButton label="Account number" text={wallet.virtualAccountNumber} />
            </View>
          )}
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.panel,
  },
  hero: {
    alignItems: 'center',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
    backgroundColor: colours.hero,
  },
  cloth: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  figure: { maxWidth: '90%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: SPACE.xl,
    marginBottom: -SPACE.sm,
  },
  fund: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: colours.onHero,
  },
  check: { borderWidth: 1, borderColor: colours.onHeroMuted, backgroundColor: colours.hero },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.md,
  },
  account: { minHeight: 52, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  bank: { flex: 1, paddingVertical: SPACE.sm },
  number: { flexDirection: 'row', alignItems: 'center' },
}));
