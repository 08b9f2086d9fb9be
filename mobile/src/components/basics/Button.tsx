import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import type { ColourName } from '../../theme/palette';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger';

interface ButtonProps extends Omit<TapProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  /** 44 points high in place of 56. */
  compact?: boolean;
}

const INKS: Record<ButtonKind, ColourName> = {
  primary: 'onBrand',
  secondary: 'brand',
  quiet: 'brand',
  danger: 'onBrand',
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const ink = disabled ? 'onDisabled' : INKS[kind];
  const fill = disabled && kind !== 'quiet' ? styles.disabled : styles[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, fill, compact && styles.compact, style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colours[ink]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={18} colour={ink} />}
      <Text
        variant={compact ? 'label' : 'button'}
        weight={600}
        colour={ink}
        align="center"
        maxFontSizeMultiplier={compact ? 1.5 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.panel,
  },
  compact: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colours.brand, boxShadow: SHADOW.button },
  secondary: { backgroundColor: colours.tint },
  quiet: {},
  danger: { backgroundColor: colours.negative },
  disabled: { backgroundColor: colours.rule },
}));
