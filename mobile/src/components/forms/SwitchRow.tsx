import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Tap } from '../basics/Tap';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, which makes a far larger target than the track alone. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Tap
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={track} />
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.brand },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: colours.switchThumb,
  },
}));
