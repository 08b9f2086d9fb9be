import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Lays the children side by side, centred on one line. */
  row?: boolean;
}

export function Stack({ gap = 'lg', row, style, ...rest }: StackProps): ReactElement {
  return (
    <View
      style={[{ gap: SPACE[gap] }, row && { flexDirection: 'row', alignItems: 'center' }, style]}
      {...rest}
    />
  );
}
