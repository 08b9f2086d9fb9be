import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOW, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { TONE_ICONS } from './Callout';
import { Icon } from '../basics/Icon';
import { Pinned } from '../layout/Pinned';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

function Notice({ text1, text2, props, onPress }: ToastConfigParams<{ tone: Tone }>): ReactElement {
  const { fill, ink } = useTheme().tones[props.tone];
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
            {text2}
          </Text>
        )}
      </Pinned>
    </Tap>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find its words.
const CONFIG: ToastConfig = { notice: (params) => params.isVisible && <Notice {...params} /> };

/** Draws what `notify` says. Each modal has its own, since it covers the app's. */
export function NoticeHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={CONFIG} type="notice" topOffset={insets.top + SPACE.sm} />;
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
