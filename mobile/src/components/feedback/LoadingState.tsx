import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colours } = useTheme();
  return (
    <ActivityIndicator aria-label={label} color={colours.brand} style={{ padding: SPACE.xxl }} />
  );
}
