import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { Callout } from '../../components/feedback/Callout';
import { Pinned } from '../../components/layout/Pinned';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import { useShopCounter, type Line, type ShopCounter } from '../../hooks/stall/useShopCounter';
import { useIsLocked } from '../../stores/session';
import type { PayeeAccount } from '../../stores/shop';
import { idleMs } from '../../stores/touch';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { AlertListener } from '../alerts/Listeners';
import { Lock } from '../auth/Lock';
import { AccountBoard } from './AccountBoard';
import { LostLine, ShopCredits } from './ShopCredits';

/** A PIN pad that someone opened and left gives way to the account number again. */
const PAD_IDLE_MS = 2 * MINUTE_MS;
const CHECK_EVERY_MS = 10 * SECOND_MS;

const LINE_WORDS: Record<Line, string> = {
  connecting: 'Connecting…',
  live: 'Listening for payments',
  lost: 'Not connected',
};

interface ShopModeProps {
  account: PayeeAccount;
  isInFront: boolean;
}

/** Stands in the Lock screen's place. It keeps listening while its PIN pad is open. */
export function ShopMode({ account, isInFront }: ShopModeProps): ReactElement {
  const counter = useShopCounter(isInFront);
  const [isLeaving, setIsLeaving] = useState(false);
  // Once the PIN is right, the app's own screens bring their listener.
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!isLeaving) return;
    const timer = setInterval(() => idleMs() >= PAD_IDLE_MS && setIsLeaving(false), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isLeaving]);

  return (
    <>
      {isLocked && <AlertListener />}
      {isLeaving ? (
        <Lock isInFront={isInFront} onBackToShop={() => setIsLeaving(false)} />
      ) : (
        <ShopFront account={account} counter={counter} onLeave={() => setIsLeaving(true)} />
      )}
    </>
  );
}

interface ShopFrontProps {
  account: PayeeAccount;
  counter: ShopCounter;
  onLeave: () => void;
}

function ShopFront({ account, counter, onLeave }: ShopFrontProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { line, latest, heardAt, isMute, testVoice } = counter;
  useHardwareBack(onLeave);
  return (
    <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
      <Pinned style={styles.bar}>
        <View style={styles.fill}>
          <Text role="heading" variant="title">
            Shop mode
          </Text>
          <Text
            role="status"
            variant="caption"
            weight={600}
            colour={line === 'live' ? 'positive' : 'waiting'}
          >
            {LINE_WORDS[line]}
          </Text>
        </View>
        <Button kind="secondary" compact icon="lock" label="Leave" onPress={onLeave} />
      </Pinned>
      <ScrollView testID="page-scroll" contentContainerStyle={styles.content}>
        {line === 'lost' && <LostLine heardAt={heardAt} />}
        <AccountBoard account={account} />
        {heardAt && <ShopCredits credits={latest} heardAt={heardAt} isLive={line === 'live'} />}
        {isMute && (
          <Callout
            tone="waiting"
            icon="volume-x"
            message="This phone did not speak. Test the voice, and check text-to-speech in the phone’s settings."
          />
        )}
        <Button kind="quiet" compact icon="volume-2" label="Test the voice" onPress={testVoice} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
  },
  content: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
}));
