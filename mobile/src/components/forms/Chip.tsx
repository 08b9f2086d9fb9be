import type { ReactElement } from 'react';
import { chosenLook, unchosenLook } from '../../theme/choosable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';
import { Tap, type TapProps } from '../basics/Tap';
import { Text } from '../basics/Text';

interface ChipProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  chosen?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, chosen, trailingIcon, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const colour = chosen ? 'brand' : 'text';
  return (
    <Tap style={[styles.chip, chosen && styles.chosen]} {...rest}>
      <Text variant="label" colour={colour} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} colour={colour} />}
    </Tap>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.round,
    ...unchosenLook(colours),
  },
  chosen: chosenLook(colours),
  label: { flexShrink: 1 },
}));
