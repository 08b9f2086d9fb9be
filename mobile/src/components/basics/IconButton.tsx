import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import type { ColourName } from '../../theme/palette';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface IconButtonProps {
  icon: IconName;
  /** Spoken in place of the icon. */
  label: string;
  onPress: () => unknown;
  colour?: ColourName;
  size?: number;
  /** Shown in a corner when above zero. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
  size = 22,
  count = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.target}>
      <Icon name={icon} size={size} colour={disabled ? 'outline' : colour} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight={600} colour="onBrand" maxFontSizeMultiplier={1.2}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colours.negative,
  },
}));
