import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOUSE_SWATCH, markOf } from '../../theme/swatches';
import { useRoom } from '../../theme/useRoom';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface MarkProps {
  /** Decides the colour and the initials. Without one, the mark is the wallet's own. */
  name?: string;
  /** In place of the initials. */
  icon?: IconName;
  /** A small second mark on the corner, such as the network of a person's line. */
  corner?: Pick<MarkProps, 'name' | 'icon'>;
  size?: number;
}

export const useMarkSize = (): number => (useRoom().roomy ? 40 : 32);

/** The patch that stands for a person, merchant or brand, the same on every screen. */
export function Mark({ name, icon, corner, size: given }: MarkProps): ReactElement {
  const usual = useMarkSize();
  const size = given ?? usual;
  const { colours } = useTheme();
  const { fill, ink, initials } = name ? markOf(name) : { ...HOUSE_SWATCH, initials: '' };
  const patch = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill };
  return (
    <View aria-hidden style={[styles.patch, patch]}>
      {icon || !initials ? (
        <Icon name={icon ?? 'user'} size={Math.max(10, Math.round(size * 0.45))} ink={ink} />
      ) : (
        <Text
          variant={size > 56 ? 'heading' : size < 40 ? 'caption' : 'label'}
          weight={700}
          maxFontSizeMultiplier={1}
          style={{ color: ink }}
        >
          {initials}
        </Text>
      )}
      {corner && (
        <View style={[styles.corner, { backgroundColor: colours.surface }]}>
          <Mark {...corner} size={size < 40 ? 14 : 16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  patch: { alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', right: -7, bottom: -7, padding: 2, borderRadius: 7 },
});
