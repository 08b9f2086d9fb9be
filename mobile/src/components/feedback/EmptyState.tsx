import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { DrawingName } from '../../theme/drawings';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../basics/Button';
import { Drawing } from '../basics/Drawing';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function EmptyState({
  drawing,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="md" style={styles.state}>
      <View style={styles.moon}>
        <Drawing name={drawing} size={112} />
      </View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="button" align="center">
          {title}
        </Text>
        {!!message && (
          <Text colour="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children}
      {action && <Button kind="secondary" compact style={styles.action} {...action} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  moon: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colours.tint,
  },
  state: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  words: { maxWidth: 320 },
  action: { paddingHorizontal: SPACE.xl },
}));
