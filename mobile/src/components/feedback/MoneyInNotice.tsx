import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { through, useEntrance } from '../../hooks/common/motion';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOW, SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';
import { Drawing } from '../basics/Drawing';
import { Mark, type MarkProps } from '../basics/Mark';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';
import { Pinned } from '../layout/Pinned';

const DROP_MS = 900;

interface MoneyInNoticeProps {
  amount?: string;
  source?: string;
  sender: MarkProps;
  onPress: () => void;
}

/** Solid green, with a coin that drops, so that no other notice can be taken for money. */
export function MoneyInNotice({
  amount,
  source,
  sender,
  onPress,
}: MoneyInNoticeProps): ReactElement {
  const styles = useStyles();
  const { roomy, cramped } = useRoom();
  const drop = useEntrance(DROP_MS);
  const transform = [
    { translateY: through(drop, -80, -60, -30, 0, -10, 0) },
    { rotate: through(drop, '-200deg', '0deg') },
  ];
  return (
    <Tap role="alert" onPress={onPress} style={styles.notice}>
      {!cramped && <Mark {...sender} corner={undefined} />}
      <Pinned style={styles.words}>
        <Text variant="heading" colour="onHero" maxFontSizeMultiplier={1.2}>
          {amount}
        </Text>
        <Text weight={500} colour="onHero" numberOfLines={2}>
          {source}
        </Text>
      </Pinned>
      {roomy && (
        <Animated.View style={{ transform }}>
          <Drawing name="coin" size={40} />
        </Animated.View>
      )}
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  notice: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.dialog,
    backgroundColor: colours.moneyIn,
    boxShadow: SHADOW.dialog,
  },
  words: { flex: 1 },
}));
