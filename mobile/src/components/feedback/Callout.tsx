import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBalanceWords } from '../../hooks/home/useHiddenBalance';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useRoom } from '../../theme/useRoom';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  positive: 'check-circle',
  waiting: 'alert-triangle',
  negative: 'alert-circle',
  brand: 'info',
  neutral: 'info',
};

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

/** A message that stays on the page, with its remedy where there is one. */
export function Callout({
  message,
  title,
  tone = 'brand',
  icon = TONE_ICONS[tone],
  action,
}: CalloutProps): ReactElement {
  const { fill, ink } = useTheme().tones[tone];
  const discreet = useBalanceWords();
  const { cramped } = useRoom();
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: fill }]}
    >
      {!cramped && <Icon name={icon} size={20} ink={ink} />}
      <View style={styles.words}>
        {!!title && (
          <Text weight={600} style={{ color: ink }}>
            {discreet(title)}
          </Text>
        )}
        <Text style={{ color: ink }}>{discreet(message)}</Text>
        {action && (
          <Tap onPress={() => action.onPress()} style={styles.action}>
            <Text weight={700} style={{ color: ink, textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.tile },
  words: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: -SPACE.md },
});
