import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

export function Pill({ label, tone = 'brand' }: { label: string; tone?: Tone }): ReactElement {
  const { fill, ink } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <Text variant="caption" weight={500} style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.round },
});
