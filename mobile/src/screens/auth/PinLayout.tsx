import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout/Stack';

/** Words at the top and the pad at the bottom, under the thumb. */
export function PinLayout({
  intro,
  children,
}: {
  intro: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack style={styles.page}>
      <Stack style={styles.intro}>{intro}</Stack>
      <Stack gap="sm">{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  intro: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
