import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { useBalanceWords } from '../../hooks/home/useHiddenBalance';
import { onSignOut } from '../../services/auth/session';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOW, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { TONE_ICONS } from './Callout';
import { MoneyInNotice } from './MoneyInNotice';
import { clearNotices, dismissNotice, useNoticeStore } from './notices';
import { Icon } from '../basics/Icon';
import { Pinned } from '../layout/Pinned';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

const GLANCE_MS = 2_500;
const READING_MS = 4_000;
/** How long a notice keeps its place when another is waiting. */
const HURRIED_MS = 1_500;

onSignOut(clearNotices);

function Notice({ text1, text2, props, onPress }: ToastConfigParams<{ tone: Tone }>): ReactElement {
  const { fill, ink } = useTheme().tones[props.tone];
  const discreet = useBalanceWords();
  return (
    <Tap
      role="alert"
      onPress={onPress}
      style={[styles.notice, { backgroundColor: fill, borderLeftColor: ink }]}
    >
      <Icon name={TONE_ICONS[props.tone]} size={20} ink={ink} />
      <Pinned style={styles.words}>
        <Text weight={600} style={{ color: ink }}>
          {text1}
        </Text>
        {!!text2 && (
          <Text variant="caption" style={{ color: ink }}>
            {discreet(text2)}
          </Text>
        )}
      </Pinned>
    </Tap>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find its words.
const CONFIG: ToastConfig = {
  notice: (params) => params.isVisible && <Notice {...params} />,
  moneyIn: ({ isVisible, text1, text2, props, onPress }) =>
    isVisible && (
      <MoneyInNotice amount={text1} source={text2} sender={props.sender} onPress={onPress} />
    ),
};

const useLayers = create<{ layers: number[] }>(() => ({ layers: [] }));

/**
 * Draws what `notify` says. A modal covers the app, so each has a host on a higher `layer`. The
 * highest draws, and hands its notice on when it is covered or closed.
 */
export function NoticeHost({ layer = 0 }: { layer?: number }): ReactElement | null {
  useEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      useLayers.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
  }, [layer]);
  return useLayers(({ layers }) => Math.max(...layers) === layer) ? <Banner /> : null;
}

function Banner(): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = useNoticeStore(({ queue }) => queue[0]);
  const isHurried = useNoticeStore(({ queue }) => queue.length > 1);

  useEffect(() => {
    if (!notice) return Toast.hide();
    const { tone, title, message, sender, onPress } = notice;
    const dismiss = (): void => dismissNotice(notice);
    const { shownAtMs = Date.now() } = useNoticeStore.getState();
    const lifeMs = isHurried ? HURRIED_MS : message ? READING_MS : GLANCE_MS;
    const leftMs = shownAtMs + lifeMs - Date.now();
    if (leftMs <= 0) return dismiss();

    useNoticeStore.setState({ shownAtMs });
    Toast.show({
      type: sender ? 'moneyIn' : 'notice',
      text1: title,
      text2: message,
      props: { tone, sender },
      onHide: dismiss,
      onPress: () => {
        dismiss();
        onPress?.();
      },
    });
    const timer = setTimeout(dismiss, Math.min(leftMs, lifeMs));
    return () => clearTimeout(timer);
  }, [notice, isHurried]);

  return <Toast config={CONFIG} type="notice" autoHide={false} topOffset={insets.top + SPACE.sm} />;
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderLeftWidth: 4,
    borderRadius: RADIUS.tile,
    boxShadow: SHADOW.banner,
  },
  words: { flex: 1, gap: 2 },
});
