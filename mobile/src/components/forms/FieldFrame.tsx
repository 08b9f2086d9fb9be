import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { FieldMessage } from './FieldMessage';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';

interface FieldFrameProps {
  label?: string;
  error?: string;
  hint?: string;
  focused?: boolean;
  children: ReactNode;
}

/** The label, outlined box and message that typed and chosen fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  focused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {!!label && (
        <Text variant="label" colour="muted">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.brand, boxShadow: `0 0 0 1px ${colours.brand}` },
  wrong: { borderColor: colours.negative, boxShadow: 'none' },
}));
