import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Deferred } from '../../components/layout/Deferred';
import { OverlaysHiddenContext, PrivacyCoverContext } from '../../components/layout/Overlay';
import { Wordmark } from '../../components/basics/Wordmark';
import { useAutoLock } from '../../hooks/auth/useAutoLock';
import { useIdleLock } from '../../hooks/auth/useIdleLock';
import { CONCEALED, hideInAppSwitcher } from '../../platform/screenPrivacy';
import { lockApp } from '../../services/auth/lock';
import { restoreSession } from '../../services/auth/session';
import { useIsLocked, useSessionStore } from '../../stores/session';
import { useShopStore } from '../../stores/shop';
import { noteTouch } from '../../stores/touch';
import { themedStyles } from '../../theme/useTheme';
import { ShopMode } from '../stall/ShopMode';
import { BiometricOffer } from './BiometricOffer';
import { ConfirmPins } from './ConfirmPins';
import { Lock } from './Lock';
import { SetPins } from './SetPins';
import { SignedOut } from './SignedOut';
import { useFreshBusiness } from '../../hooks/home/useBusinessTerms';

/** Shows its children, the signed-in app, only to someone who has unlocked it. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const phase = useSessionStore((session) => session.phase);
  const isNewSignIn = useSessionStore((session) => session.isNewSignIn);
  const isInFront = useAutoLock();
  useIdleLock();
  useFreshBusiness(isInFront);
  const isLocked = useIsLocked();
  const shop = useShopStore((store) => store.shop);
  const isCovered = isLocked || isNewSignIn;

  useEffect(() => {
    void hideInAppSwitcher();
    // The last run may have ended before its lock reached the server.
    void restoreSession().then(lockApp);
  }, []);

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  const privacyCover = !isInFront && !isLocked && (
    <View testID="privacy-cover" style={[styles.cover, styles.centred]}>
      <Wordmark size={40} />
    </View>
  );

  // A phone reports touches and a browser pointers. Both bubble up here, from sheets too.
  return (
    <View style={styles.fill} onTouchStart={noteTouch} onPointerDown={noteTouch}>
      {phase === 'signed_out' && <SignedOut />}
      {phase === 'set_pins' && <SetPins />}
      {phase === 'confirm_pins' && <ConfirmPins />}
      {(phase === 'locked' || phase === 'unlocked') && (
        <>
          {/* Mounted beneath the lock, so that the app keeps its place and its forms. */}
          <View
            collapsable={false}
            aria-hidden={isCovered}
            style={[styles.fill, isCovered && CONCEALED]}
          >
            <OverlaysHiddenContext value={isCovered}>
              <PrivacyCoverContext value={privacyCover}>
                {/* Strangers stand before a shop's phone, so there nothing is kept beneath. */}
                {!(shop && isLocked) && <Deferred>{children}</Deferred>}
              </PrivacyCoverContext>
            </OverlaysHiddenContext>
          </View>
          {/* The lock waits out of sight for the server's answer, in case it has a refusal to show. */}
          {(phase === 'locked' || isNewSignIn) && (
            <View style={isCovered ? styles.cover : styles.gone}>
              {phase !== 'locked' && <BiometricOffer />}
              {phase === 'locked' && shop && (
                <ShopMode account={shop.account} isInFront={isInFront} />
              )}
              {phase === 'locked' && !shop && <Lock isInFront={isInFront} />}
            </View>
          )}
        </>
      )}
      {privacyCover}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1, backgroundColor: colours.page },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colours.page },
  gone: { display: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
}));
