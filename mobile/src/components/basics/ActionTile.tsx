import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DrawingName } from '../../theme/drawings';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Drawing } from './Drawing';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface ActionTileProps {
  icon?: IconName;
  /** In place of `icon`. */
  drawing?: DrawingName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

/** Lay these out with `<Grid columns={4}>`. */
export function ActionTile({
  icon,
  drawing,
  label,
  onPress,
  disabled,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, disabled && styles.disabled]}
    >
      <View style={styles.square}>
        {icon && <Icon name={icon} colour="brand" />}
        {drawing && <Drawing name={drawing} size={38} />}
      </View>
      <Text variant="caption" weight={500} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tile: { alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.sm },
  disabled: { opacity: 0.4 },
  square: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colours.tint,
  },
}));
