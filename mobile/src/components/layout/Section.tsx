import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Button } from '../basics/Button';
import { Stack } from './Stack';
import { Text } from '../basics/Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="md">
      <Stack row gap="sm">
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          colour="muted"
          maxFontSizeMultiplier={1.6}
          style={styles.title}
        >
          {title}
        </Text>
        {action && <Button kind="quiet" compact style={styles.action} {...action} />}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { marginVertical: -SPACE.md, marginRight: -SPACE.md },
});
