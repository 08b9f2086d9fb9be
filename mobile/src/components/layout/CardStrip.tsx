import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

/** A row of shortcuts that scrolls sideways, from one edge of the page to the other. */
export function CardStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {children}
    </ScrollView>
  );
}

interface StripCardProps {
  /** Spoken in place of its words. */
  label: string;
  leading: ReactNode;
  title: string;
  caption: string;
  /** 44 points high in place of 56. */
  compact?: boolean;
  onPress: () => void;
}

export function StripCard(props: StripCardProps): ReactElement {
  const { label, leading, title, caption, compact, onPress } = props;
  const styles = useStyles();
  return (
    <Tap aria-label={label} onPress={onPress} style={[styles.card, compact && styles.compact]}>
      {leading}
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        <Text variant="caption" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.6}>
          {caption}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  cards: { gap: SPACE.sm, paddingHorizontal: GUTTER },
  card: {
    minHeight: 56,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  compact: { minHeight: TOUCH_TARGET, gap: SPACE.sm, paddingVertical: 0 },
  words: { flexShrink: 1 },
}));
